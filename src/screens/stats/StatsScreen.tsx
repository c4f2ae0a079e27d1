import type { ReactElement } from 'react';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { useHistory } from '../../hooks/useHistory';
import { LoadStatus } from '../common/LoadStatus';
import { StatsContent } from './StatsContent';

export function StatsScreen(): ReactElement {
  const history = useHistory();
  return (
    <ScrollContent>
      <ScreenTitle title="Stats" />
      {history.data ? (
        <StatsContent history={history.data} />
      ) : (
        <LoadStatus skeleton="calendar" hasFailed={history.isError} />
      )}
    </ScrollContent>
  );
}
