import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StarField } from '../../components/artwork/StarField';
import { BrandView } from '../../components/BrandView';
import { CardCaption } from '../../components/CardCaption';
import { LuckyPair } from '../../components/LuckyPair';
import { Panel } from '../../components/Panel';
import { RevealFade } from '../../components/reveal/RevealFade';
import type { RevealTimeline } from '../../components/reveal/timeline';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { BRAND_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { OrientationDef } from '../../types/deck';
import { CardStage } from './CardStage';
import { DrawPrompt } from './DrawPrompt';
import { TEXT_PHASE } from './revealPhases';

interface DailyCardPanelProps {
  /** Null before the draw. */
  orientation: OrientationDef | null;
  timeline: RevealTimeline;
  isEvening: boolean;
}

export function DailyCardPanel({
  orientation,
  timeline,
  isEvening,
}: DailyCardPanelProps): ReactElement {
  const colors = useTheme();
  const { openLuckyPair } = useScreenLinks();
  return (
    <Panel variant="card" style={!timeline.isComplete && styles.faceDownPanel}>
      <BrandView
        style={timeline.isComplete && orientation && { backgroundColor: orientation.luckyColorHex }}
      >
        {!timeline.isComplete && <StarField />}
        <CardStage orientation={orientation} timeline={timeline} isEvening={isEvening} />
        {orientation ? (
          <RevealFade timeline={timeline} phase={TEXT_PHASE}>
            <CardCaption orientation={orientation} />
          </RevealFade>
        ) : (
          <DrawPrompt />
        )}
      </BrandView>
      {orientation && (
        <RevealFade
          timeline={timeline}
          phase={TEXT_PHASE}
          style={{ backgroundColor: colors.surface }}
        >
          <LuckyPair orientation={orientation} onPress={openLuckyPair} />
        </RevealFade>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  faceDownPanel: { backgroundColor: BRAND_COLORS.background },
});
