import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RATING_LABELS } from '../domain/labels';
import { layout } from '../theme/layout';
import type { DayRecord } from '../types/journal';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { RatingIcon } from './RatingIcon';
import { Text } from './Text';

interface DayLogPanelProps {
  day: DayRecord;
  /** Shown beside the button labelled `logLabel` while `day` is unrated. */
  prompt: string;
  logLabel: string;
  onLog: () => void;
}

/** The rating and note of a day with Edit, or a prompt to log it. */
export function DayLogPanel({ day, prompt, logLabel, onLog }: DayLogPanelProps): ReactElement {
  if (day.rating === null) {
    return (
      <Panel style={[layout.wrappingRow, styles.unratedPanel]}>
        <View style={[layout.row, styles.prompt]}>
          <Icon name="weather-night" />
          <Text variant="heading" style={layout.shrink}>
            {prompt}
          </Text>
        </View>
        <Button label={logLabel} isCompact onPress={onLog} style={layout.grow} />
      </Panel>
    );
  }
  return (
    <Panel variant="rows">
      <ListRow
        leading={<RatingIcon rating={day.rating} size={34} />}
        trailing={<Button label="Edit" variant="secondary" isCompact onPress={onLog} />}
        style={styles.summary}
      >
        <Text variant="heading">{RATING_LABELS[day.rating]}</Text>
        {day.note !== null && <Text color="textMuted">{day.note}</Text>}
      </ListRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  unratedPanel: { paddingVertical: 11, rowGap: 12 },
  // Takes nearly all free space, so the button only widens once it has wrapped to its own line.
  prompt: { flexGrow: 100, maxWidth: '100%' },
  summary: { paddingRight: 12 },
});
