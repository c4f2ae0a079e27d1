import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useRetryFailedReads } from '../../hooks/useAppLifecycle';
import { useHistory } from '../../hooks/useHistory';
import { useYesterday } from '../../hooks/useToday';
import { UnreadableSettingsNotice } from '../common/UnreadableSettingsNotice';

/** Reports the read failures that do not prevent today's draw. */
export function TodayNotices(): ReactElement {
  const history = useHistory();
  const yesterday = useYesterday();
  const retryFailedReads = useRetryFailedReads();
  return (
    <>
      <UnreadableSettingsNotice />
      {(history.isError || yesterday.isError) && (
        <Notice
          message="Couldn't open your earlier days"
          action={{ label: 'Try again', onPress: retryFailedReads }}
        />
      )}
    </>
  );
}
