import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingIcon } from '../../components/RatingIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RATINGS } from '../../domain/dayRecord';
import { RATING_LABELS } from '../../domain/labels';
import { layout, PANEL_RADIUS } from '../../theme/layout';
import { RATING_COLOR_TOKENS } from '../../theme/symbols';
import { useTheme } from '../../theme/useTheme';
import { useHasLargeText, useIsCompactWindow } from '../../theme/windowSize';
import type { Rating } from '../../types/journal';

interface RatingPickerProps {
  selectedRating: Rating | null;
  hasError: boolean;
  onSelect: (rating: Rating) => void;
}

export function RatingPicker({
  selectedRating,
  hasError,
  onSelect,
}: RatingPickerProps): ReactElement {
  const colors = useTheme();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactWindow();
  const unselectedBorderColor = hasError ? colors.danger : colors.border;
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.picker}>
      {RATINGS.map(rating => {
        const isSelected = rating === selectedRating;
        const ratingColor = colors[RATING_COLOR_TOKENS[rating]];
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={RATING_LABELS[rating]}
            aria-checked={isSelected}
            onPress={() => onSelect(rating)}
            style={[
              layout.center,
              styles.option,
              isCompact && styles.compactOption,
              hasLargeText && styles.fullWidthOption,
              {
                backgroundColor: isSelected ? ratingColor : colors.surface,
                borderColor: isSelected ? ratingColor : unselectedBorderColor,
              },
            ]}
          >
            <RatingIcon
              rating={rating}
              size={isCompact ? 40 : 50}
              color={isSelected ? 'onPrimary' : undefined}
            />
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {RATING_LABELS[rating]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 24,
    borderWidth: 1,
    borderRadius: PANEL_RADIUS,
  },
  fullWidthOption: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  compactOption: { gap: 8, paddingVertical: 16 },
});
