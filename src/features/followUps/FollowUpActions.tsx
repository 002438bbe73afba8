import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Row} from '@/components/ui/Layout';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import type {Entry} from '@/lib/database/schema/journal';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {addNote, addPrayer, deleteFollowUp} from './followUpRepository';
import {FollowUpSheet} from './FollowUpSheet';

export function FollowUpActions({entry}: {entry: Entry}): ReactElement {
  const journal = useJournal();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const undoPrayer = useAction((followUpId: string) => deleteFollowUp(journal, followUpId));
  const pray = useAction(async () => {
    const followUpId = await addPrayer(journal, entry.id);
    playSuccessHaptic();
    showToast({
      message: 'Prayer noted',
      action: {label: 'Undo', onPress: () => undoPrayer.run(followUpId)},
    });
  });

  return (
    <Row isWrapping>
      <Button label="Prayed" icon="heart-outline" variant="outline" isFlexible onPress={pray.run} />
      <Button label="Add follow-up" icon="add" isFlexible onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <FollowUpSheet
          entry={entry}
          kind="note"
          title="Add follow-up"
          onSubmit={async (values) => {
            await addNote(journal, entry.id, values);
            setIsSheetOpen(false);
            showToast({message: 'Follow-up saved'});
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
