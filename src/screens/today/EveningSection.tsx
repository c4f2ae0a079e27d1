import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DayLogPanel } from '../../components/DayLogPanel';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useScreenLinks } from '../../hooks/useScreenLinks';
import { layout } from '../../theme/layout';
import type { DayRecord } from '../../types/journal';

interface EveningSectionProps {
  day: DayRecord;
  isEvening: boolean;
}

export function EveningSection({ day, isEvening }: EveningSectionProps): ReactElement {
  const { openLogDay } = useScreenLinks();
  const logToday = (): void => openLogDay(day.dayKey);

  if (isEvening || day.rating !== null) {
    return <DayLogPanel day={day} prompt="How was today?" logLabel="Log today" onLog={logToday} />;
  }
  return (
    <Panel>
      <View style={layout.row}>
        <Icon name="weather-night" />
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            This evening
          </Text>
          <Text variant="caption" color="textMuted">
            One mark and one line about your day
          </Text>
        </View>
      </View>
      <Button label="Log today" onPress={logToday} />
    </Panel>
  );
}
