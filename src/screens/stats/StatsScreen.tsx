import type { ReactElement } from 'react';
import { LoadStatus } from '../../components/LoadStatus';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { useRetryFailedReads } from '../../hooks/useAppLifecycle';
import { useHistory } from '../../hooks/useHistory';
import { StatsContent } from './StatsContent';

export function StatsScreen(): ReactElement {
  const history = useHistory();
  const retryFailedReads = useRetryFailedReads();
  return (
    <ScrollContent>
      <ScreenTitle title="Stats" />
      {history.data ? (
        <StatsContent history={history.data} />
      ) : (
        <LoadStatus skeleton="calendar" hasFailed={history.isError} onRetry={retryFailedReads} />
      )}
    </ScrollContent>
  );
}
