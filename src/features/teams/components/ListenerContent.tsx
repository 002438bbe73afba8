import type {ReactElement, ReactNode} from 'react';
import {OfflineNotice} from '@/components/ui/Notice';
import {QueryContent} from '@/components/ui/QueryContent';
import type {ListenerResult} from '../hooks/useListener';

interface ListenerContentProps<Data> {
  result: Omit<ListenerResult<Data>, 'isDenied'>;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Like QueryContent, but says so when the data cannot load because the phone is offline. */
export function ListenerContent<Data>({
  result,
  offlineMessage = 'This will load when you reconnect.',
  children,
}: ListenerContentProps<Data>): ReactElement {
  if (result.data === undefined && result.isOffline)
    return <OfflineNotice message={offlineMessage} />;
  return <QueryContent query={result}>{children}</QueryContent>;
}
