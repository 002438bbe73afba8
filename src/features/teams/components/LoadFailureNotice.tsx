import type {ReactElement} from 'react';
import {Notice} from '@/components/ui/Notice';

interface LoadFailureNoticeProps {
  /** What did not load, such as "Comments". */
  subject: string;
  onRetry: () => void;
}

export function LoadFailureNotice({subject, onRetry}: LoadFailureNoticeProps): ReactElement {
  return (
    <Notice
      icon="alert-circle"
      color="error"
      title={`${subject} didn’t load`}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
