import type { ReactElement } from 'react';
import { formatShortDate } from '../domain/dateFormat';
import { formatOrientation, formatRating } from '../domain/labels';
import type { DayRecord } from '../types/journal';
import type { DayKey } from '../types/time';
import { LinkRow } from './ListRow';
import { RatingIcon } from './RatingIcon';
import { Text } from './Text';

interface DayRowProps {
  day: DayRecord;
  onPress: (dayKey: DayKey) => void;
}

/** One day in the history of a card. */
export function DayRow({ day, onPress }: DayRowProps): ReactElement {
  const summary = [
    formatShortDate(day.dayKey),
    formatOrientation(day.reversed),
    formatRating(day.rating),
  ].join(' · ');
  return (
    <LinkRow
      accessibleName={day.note === null ? summary : `${summary}. ${day.note}`}
      leading={<RatingIcon rating={day.rating} size={26} />}
      onPress={() => onPress(day.dayKey)}
    >
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
      {day.note !== null && <Text>{day.note}</Text>}
    </LinkRow>
  );
}
