import {useFocusEffect} from 'expo-router';
import {type ReactElement, useCallback, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {SkeletonCards} from '@/components/ui/Skeleton';
import {useJournal, useToday} from '@/context/journal';
import {useAction} from '@/context/useAction';
import type {Entry} from '@/lib/database/schema/journal';
import {navigateBack} from '@/lib/navigation';
import {PromptLayout} from './PromptLayout';
import {ResurfacingPrompt} from './ResurfacingPrompt';
import {drawNextEntry, type IdleResurfacing} from './resurfacingRepository';
import {getIdleMessage, getIdleTitle, hasEligibleEntry} from './resurfacingTexts';
import {useResurfacing} from './useResurfacing';

function IdlePrompt({resurfacing}: {resurfacing: IdleResurfacing}): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const drawNext = useAction(() => drawNextEntry(journal));

  return (
    <PromptLayout
      icon={resurfacing.isAnswered ? 'checkmark' : 'hourglass'}
      title={getIdleTitle(resurfacing)}
      message={getIdleMessage(resurfacing, today)}
      footer={
        <>
          {hasEligibleEntry(resurfacing, today) && (
            <Button label="One more" variant="accent" onPress={drawNext.run} />
          )}
          <Button label="Back to my journal" variant="header" onPress={navigateBack} />
        </>
      }
    />
  );
}

export function ResurfacingScreen(): ReactElement {
  const {data, isError, refetch} = useResurfacing();
  // An answer, or midnight, changes the pick while a sheet is open or the screen is closing.
  const [pinnedEntry, setPinnedEntry] = useState<Entry | null>(null);
  // The entry may have been edited or deleted on the screen that covered this one.
  useFocusEffect(useCallback(() => setPinnedEntry(null), []));

  const entry = pinnedEntry ?? data?.entry;
  if (entry) {
    return (
      <ResurfacingPrompt
        key={entry.id}
        entry={entry}
        onInteract={() => setPinnedEntry(entry)}
        onDone={navigateBack}
      />
    );
  }
  if (data?.entry === null) return <IdlePrompt resurfacing={data} />;
  if (isError) {
    return (
      <PromptLayout
        icon="alert-circle"
        title="This didn’t load"
        message="Nothing has been lost. Please try again."
        footer={<Button label="Retry" icon="refresh" variant="accent" onPress={refetch} />}
      />
    );
  }
  return (
    <PromptLayout title="Looking back…">
      <SkeletonCards count={1} />
    </PromptLayout>
  );
}
