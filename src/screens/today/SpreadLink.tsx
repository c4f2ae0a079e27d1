import type { ReactElement } from 'react';
import { CardFan } from '../../components/artwork/CardFan';
import { LinkRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import type { DayKey } from '../../types/time';

interface SpreadLinkProps {
  dayKey: DayKey;
}

export function SpreadLink({ dayKey }: SpreadLinkProps): ReactElement {
  const { openSpread } = useScreenLinks();
  return (
    <Panel variant="rows">
      <LinkRow
        accessibleName="Three-card draw, morning, noon and night"
        leading={<CardFan cardWidth={27} />}
        onPress={() => openSpread(dayKey)}
      >
        <Text variant="heading">Three-card draw</Text>
        <Text variant="caption" color="textMuted">
          Morning, noon and night
        </Text>
      </LinkRow>
    </Panel>
  );
}
