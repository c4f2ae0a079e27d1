import type { ReactElement } from 'react';
import { LoadStatus } from '../../components/LoadStatus';
import { useRetryFailedReads } from '../../hooks/useAppLifecycle';
import { StandaloneScreen } from './StandaloneScreen';

export function LaunchFailureScreen(): ReactElement {
  const retryFailedReads = useRetryFailedReads();
  return (
    <StandaloneScreen>
      <LoadStatus hasFailed onRetry={retryFailedReads} />
    </StandaloneScreen>
  );
}
