import { Fragment, type ReactElement } from 'react';
import { DayRow } from '../../components/DayRow';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { getCardStatistics } from '../../domain/cardStatistics';
import { useHistory } from '../../hooks/useHistory';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import type { DayRecord } from '../../types/journal';

interface EarlierDaysPanelProps {
  today: DayRecord;
}

const PREVIEW_ROW_COUNT = 3;

export function EarlierDaysPanel({ today }: EarlierDaysPanelProps): ReactElement | null {
  const statistics = useHistory().data?.statistics;
  const { openCardHistory, openDayDetail } = useScreenLinks();
  const cardDays = statistics ? getCardStatistics(statistics, today.cardId).days : [];
  const earlierDays = cardDays.filter(day => day.dayKey < today.dayKey);
  if (earlierDays.length === 0) {
    return null;
  }

  const title = `This card before (${earlierDays.length})`;
  return (
    <Panel variant="rows">
      <LinkRow
        accessibleName={title}
        leading={<Icon name="history" size={26} />}
        onPress={() => openCardHistory(today.cardId)}
      >
        <Text variant="heading">{title}</Text>
      </LinkRow>
      {earlierDays.slice(0, PREVIEW_ROW_COUNT).map(day => (
        <Fragment key={day.dayKey}>
          <Divider />
          <DayRow day={day} onPress={openDayDetail} />
        </Fragment>
      ))}
    </Panel>
  );
}
