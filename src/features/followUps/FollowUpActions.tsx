import {followUpTextSchema} from '@hitherto/domain/entries/entryFields';
import {MAX_FOLLOW_UP_LENGTH} from '@hitherto/domain/entries/limits';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Row} from '@/components/ui/Layout';
import {Sheet} from '@/components/ui/Sheet';
import {TextField} from '@/components/ui/TextField';
import {useJournal} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import type {Entry} from '@/lib/database/schema/journal';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {addNote, addPrayer} from './followUpRepository';

export function FollowUpActions({entry}: {entry: Entry}): ReactElement {
  const journal = useJournal();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const pray = useAction(async () => {
    await addPrayer(journal, entry.id);
    playSuccessHaptic();
    showToast({message: 'Prayer noted'});
  });
  const saveNote = useAction(async () => {
    const {error} = followUpTextSchema.safeParse(text);
    setErrorMessage(error?.issues[0]?.message);
    if (error) return;
    await addNote(journal, entry.id, {text});
    setText('');
    setIsSheetOpen(false);
  });

  return (
    <Row isWrapping>
      <Button label="Prayed" icon="heart-outline" variant="outline" isFlexible onPress={pray.run} />
      <Button label="Add follow-up" icon="add" isFlexible onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet
          title="Add follow-up"
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label="Save follow-up" onPress={saveNote.run} />}
        >
          <TextField
            label="Follow-up"
            value={text}
            onChangeText={setText}
            errorMessage={errorMessage}
            maxLength={MAX_FOLLOW_UP_LENGTH}
            multiline
            autoFocus
          />
        </Sheet>
      )}
    </Row>
  );
}
