import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FailurePanel } from '../../components/FailurePanel';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { getStoredValue } from '../../domain/stored';
import { useSpread } from '../../hooks/useSpread';
import type { MainScreenProps } from '../../types/navigation';
import { LoadStatus } from '../common/LoadStatus';
import { SpreadContent } from './SpreadContent';

/** Stores under the day key in its route, even if the day boundary passes while it is open. */
export function SpreadScreen({ navigation, route }: MainScreenProps<'Spread'>): ReactElement {
  const { dayKey } = route.params;
  const { data: stored, isError } = useSpread(dayKey);

  function renderBody(): ReactElement {
    if (stored === undefined) {
      return <LoadStatus hasFailed={isError} />;
    }
    if (stored.status === 'unreadable') {
      return (
        <FailurePanel
          title="Couldn't read this draw"
          message="The day's own card, rating and note aren't affected."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </FailurePanel>
      );
    }
    return <SpreadContent dayKey={dayKey} spread={getStoredValue(stored)} />;
  }

  return (
    <StackScreen title="Three-card draw" onBack={navigation.goBack}>
      <ScrollContent>{renderBody()}</ScrollContent>
    </StackScreen>
  );
}
