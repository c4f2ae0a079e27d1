import type { ReactElement } from 'react';
import { LinkRow } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { getCard } from '../../data/deck';
import { formatCardLabel } from '../../domain/labels';
import type { OrientationDef } from '../../types/deck';

interface OtherOrientationRowProps {
  orientation: OrientationDef;
  onPress: () => void;
}

export function OtherOrientationRow({
  orientation,
  onPress,
}: OtherOrientationRowProps): ReactElement {
  const { cardId, reversed, luckyColorName, luckyColorHex } = orientation;
  const cardLabel = formatCardLabel(getCard(cardId).name, reversed);
  return (
    <LinkRow
      accessibleName={`${cardLabel}: ${luckyColorName} ${luckyColorHex}`}
      leading={<Swatch orientation={orientation} size={36} />}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted">
        {cardLabel}
      </Text>
      <Text variant="label">
        {`${luckyColorName} `}
        <Text variant="monospace" color="textMuted">
          {luckyColorHex}
        </Text>
      </Text>
    </LinkRow>
  );
}
