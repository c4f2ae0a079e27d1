import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RevealFade } from '../../components/reveal/RevealFade';
import { useRevealTimeline } from '../../components/reveal/timeline';
import { Text } from '../../components/Text';
import { getCard, getOrientation } from '../../data/deck';
import { useIsEvening } from '../../hooks/useToday';
import { GAP } from '../../theme/layout';
import type { DayRecord } from '../../types/journal';
import { DailyCardPanel } from './DailyCardPanel';
import { EarlierDaysPanel } from './EarlierDaysPanel';
import { EveningSection } from './EveningSection';
import { ExpandingSection } from './ExpandingSection';
import { LogYesterdayRow } from './LogYesterdayRow';
import { REVEAL_DURATION_MS, TEXT_PHASE } from './revealPhases';
import { SpreadLink } from './SpreadLink';
import { TodayNotices } from './TodayNotices';

interface TodayContentProps {
  /** Null before the draw. */
  day: DayRecord | null;
}

export function TodayContent({ day }: TodayContentProps): ReactElement {
  const isEvening = useIsEvening();
  const timeline = useRevealTimeline(day !== null, REVEAL_DURATION_MS);
  const footnote = (
    <Text variant="caption" color="textMuted" align="center">
      The card describes. What it means is yours to say.
    </Text>
  );
  return (
    <>
      <TodayNotices />
      <View>
        {day && isEvening && (
          <ExpandingSection timeline={timeline}>
            <EveningSection day={day} isEvening />
          </ExpandingSection>
        )}
        <DailyCardPanel
          orientation={day && getOrientation(day)}
          timeline={timeline}
          isEvening={isEvening}
        />
      </View>
      {day ? (
        <RevealFade timeline={timeline} phase={TEXT_PHASE} style={styles.sections}>
          <View style={styles.reading}>
            <Text variant="bodySerif">{getOrientation(day).meaning}</Text>
            <Text color="textMuted">{getCard(day.cardId).depiction}</Text>
          </View>
          <LogYesterdayRow />
          <EarlierDaysPanel today={day} />
          {!isEvening && <EveningSection day={day} isEvening={false} />}
          <SpreadLink dayKey={day.dayKey} />
          {footnote}
        </RevealFade>
      ) : (
        <>
          <LogYesterdayRow />
          {footnote}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: GAP },
  reading: { gap: 6, paddingHorizontal: 6, paddingVertical: 2 },
});
