import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Section} from '@/components/ui/Section';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {seedJournal} from '../seed/seedJournal';

export function JournalTools(): ReactElement {
  const journal = useJournal();
  const seed = useAction(async () => {
    await seedJournal(journal);
    showToast({message: 'Sample journal added'});
  });

  return (
    <Section title="Journal">
      <Button
        label="Add the sample journal"
        variant="neutral"
        isLoading={seed.isRunning}
        onPress={seed.run}
      />
    </Section>
  );
}
