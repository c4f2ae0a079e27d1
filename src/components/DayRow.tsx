import type { ReactElement } from 'react';
import { formatShortDate } from '../domain/dateFormat';
import { formatOrientation, formatRating } from '../domain/labels';
import { useIsCompactWindow } from '../theme/windowSize';
import type { DayRecord } from '../types/journal';
import type { DayKey } from '../types/time';
import { preventLineBreaks } from './lineBreaks';
import { LinkRow } from './ListRow';
import { RatingIcon } from './RatingIcon';
import { Text } from './Text';

interface DayRowProps {
  day: DayRecord;
  onPress: (dayKey: DayKey) => void;
}

/** One day in the history of a card. */
export function DayRow({ day, onPress }: DayRowProps): ReactElement {
  const summaryParts = [
    formatShortDate(day.dayKey),
    formatOrientation(day.reversed),
    formatRating(day.rating),
  ];
  const summary = summaryParts.join(' · ');
  // A narrow row omits the rating's name, which its icon also shows.
  const visibleParts = useIsCompactWindow() ? summaryParts.slice(0, -1) : summaryParts;
  return (
    <LinkRow
      accessibleName={day.note === null ? summary : `${summary}. ${day.note}`}
      leading={<RatingIcon rating={day.rating} size={26} />}
      onPress={() => onPress(day.dayKey)}
    >
      <Text variant="caption" color="textMuted">
        {visibleParts.map(preventLineBreaks).join(' · ')}
      </Text>
      {day.note !== null && <Text>{day.note}</Text>}
    </LinkRow>
  );
}
