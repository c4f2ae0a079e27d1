import type { ReactElement } from 'react';
import { LoadStatus } from '../common/LoadStatus';
import { StandaloneScreen } from './StandaloneScreen';

export function LaunchFailureScreen(): ReactElement {
  return (
    <StandaloneScreen>
      <LoadStatus hasFailed />
    </StandaloneScreen>
  );
}
