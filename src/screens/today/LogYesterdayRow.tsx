import type { ReactElement } from 'react';
import { CardImage } from '../../components/CardImage';
import { LinkRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { getCard } from '../../data/deck';
import { formatWeekday } from '../../domain/dateFormat';
import { getStoredValue } from '../../domain/stored';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { useIsEvening, useYesterday } from '../../hooks/useToday';

/** Shown until 17:00 if yesterday has a card and no rating. */
export function LogYesterdayRow(): ReactElement | null {
  const yesterday = getStoredValue(useYesterday().data);
  const isEvening = useIsEvening();
  const { openLogDay } = useScreenLinks();
  if (isEvening || yesterday === null || yesterday.rating !== null) {
    return null;
  }

  const summary = `${formatWeekday(yesterday.dayKey)} · ${getCard(yesterday.cardId).name}`;
  return (
    <Panel variant="rows">
      <LinkRow
        accessibleName={`Log yesterday, ${summary}`}
        leading={<CardImage card={yesterday} width={28} isDecorative />}
        onPress={() => openLogDay(yesterday.dayKey)}
      >
        <Text variant="label">Log yesterday</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </LinkRow>
    </Panel>
  );
}
