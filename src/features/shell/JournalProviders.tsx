import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {JournalContext, TodayContext} from '@/context/journal';
import {getToday, type Journal} from '@/lib/journal';
import {createQueryClient} from '@/lib/queryClient';

// Polling follows midnight, a time zone change and a return from the background alike.
const DATE_POLL_INTERVAL_MS = 1_000;

export function JournalProviders({
  journal,
  children,
}: {
  journal: Journal;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(() => createQueryClient(journal.database));
  const [today, setToday] = useState(() => getToday(journal));

  useEffect(() => {
    const timer = setInterval(() => {
      if (getToday(journal) !== today) setToday(getToday(journal));
    }, DATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [journal, today]);

  return (
    <JournalContext value={journal}>
      <TodayContext value={today}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </TodayContext>
    </JournalContext>
  );
}
