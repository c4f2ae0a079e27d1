import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardImage } from '../../components/CardImage';
import { LinkRow } from '../../components/ListRow';
import { RatingIcon } from '../../components/RatingIcon';
import { Text } from '../../components/Text';
import { getCard } from '../../data/deck';
import { formatShortDate, getRelativeDayName } from '../../domain/dateFormat';
import { RATINGS } from '../../domain/dayRecord';
import { formatCount, pluralizeNoun, RATING_LABELS } from '../../domain/labels';
import { getRatingCount } from '../../domain/statistics';
import { layout } from '../../theme/layout';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { CardStatistics } from '../../types/statistics';
import type { DayKey } from '../../types/time';
import { CardSilhouette } from './CardSilhouette';

interface CardRowProps {
  cardStatistics: CardStatistics;
  todayKey: DayKey;
  onPress: (cardId: number) => void;
}

const THUMBNAIL_WIDTH = 40;

function describeLastDraw(lastDayKey: DayKey | null, todayKey: DayKey): string {
  return lastDayKey === null
    ? 'Not met yet'
    : `Last drawn ${getRelativeDayName(lastDayKey, todayKey) ?? formatShortDate(lastDayKey, todayKey)}`;
}

function describeRatings(cardStatistics: CardStatistics): string[] {
  return RATINGS.map(
    rating => `${RATING_LABELS[rating]} ${getRatingCount(cardStatistics, rating)}`,
  );
}

function CardRowContent({ cardStatistics, todayKey, onPress }: CardRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactWindow();
  const { cardId, count } = cardStatistics;
  const { name } = getCard(cardId);
  const isMet = count > 0;
  const textColor = isMet ? 'text' : 'textMuted';
  const lastDraw = describeLastDraw(cardStatistics.lastDayKey, todayKey);
  return (
    <LinkRow
      accessibleName={[
        name,
        formatCount(count, 'time'),
        ...(isMet ? describeRatings(cardStatistics) : []),
        lastDraw,
      ].join(', ')}
      leading={
        isMet ? (
          <CardImage card={{ cardId, reversed: false }} width={THUMBNAIL_WIDTH} isDecorative />
        ) : (
          <CardSilhouette width={THUMBNAIL_WIDTH} />
        )
      }
      onPress={() => onPress(cardId)}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <View style={!hasLargeText && styles.columns}>
        <View style={[styles.details, !hasLargeText && layout.fill]}>
          <Text variant="heading" color={textColor}>
            {name}
          </Text>
          {isMet && (
            <View style={styles.ratings}>
              {RATINGS.map(rating => (
                <View key={rating} style={styles.rating}>
                  <RatingIcon rating={rating} size={14} />
                  <Text variant="caption" color="textMuted">
                    {getRatingCount(cardStatistics, rating)}
                  </Text>
                </View>
              ))}
            </View>
          )}
          <Text variant="caption" color="textMuted">
            {lastDraw}
          </Text>
        </View>
        <View style={hasLargeText ? styles.inlineCount : styles.count}>
          <Text variant="subtitle" color={textColor}>
            {count}
          </Text>
          <Text variant="caption" color="textMuted">
            {pluralizeNoun(count, 'time')}
          </Text>
        </View>
      </View>
    </LinkRow>
  );
}

export const CardRow = memo(CardRowContent);

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  compactRow: { gap: 8, paddingLeft: 12, paddingRight: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  details: { gap: 2 },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  inlineCount: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  count: { minWidth: 34, alignItems: 'center', marginRight: -6 },
});
