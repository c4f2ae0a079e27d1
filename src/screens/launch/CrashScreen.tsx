import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { FailurePanel } from '../../components/FailurePanel';
import { StandaloneScreen } from './StandaloneScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StandaloneScreen>
      <FailurePanel
        title="Something went wrong"
        message="Dawncard couldn't show this screen. Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </FailurePanel>
    </StandaloneScreen>
  );
}
