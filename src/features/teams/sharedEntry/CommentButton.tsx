import {MAX_COMMENT_LENGTH} from '@hitherto/domain/teams/limits';
import {commentTextSchema} from '@hitherto/domain/teams/shareChildren';
import type {ShareAudience} from '@hitherto/domain/teams/sharedEntry';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {TextField} from '@/components/ui/TextField';
import {useJournal, useStoredValue} from '@/context/journal';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {useAutosave} from '@/context/useAutosave';
import {addComment, getCommentDraftValue, saveCommentDraft} from '../storage/responseRepository';

/** Unsent text is kept as this post's draft. */
export function CommentButton({
  shareId,
  audience,
}: {
  shareId: string;
  audience: ShareAudience;
}): ReactElement {
  const journal = useJournal();
  const {data: draft} = useStoredValue(getCommentDraftValue(shareId));
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? draft ?? '';
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validationMessage = commentTextSchema.safeParse(text).error?.issues[0]?.message;

  const {scheduleSave, flushSave} = useAutosave((draftText: string) =>
    saveCommentDraft(journal, shareId, draftText),
  );
  const post = useAction(async () => {
    setIsSubmitted(true);
    if (validationMessage) return;
    flushSave();
    await addComment(journal, shareId, text);
    setTypedText('');
    setIsOpen(false);
    showToast({message: 'Your comment is added below'});
  });

  function openSheet(): void {
    setIsSubmitted(false);
    setIsOpen(true);
  }

  function changeText(newText: string): void {
    setTypedText(newText);
    scheduleSave(newText);
  }

  function closeSheet(): void {
    flushSave();
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label="Comment"
        icon="chatbubble-outline"
        variant="outline"
        isFlexible
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet
          title="Add a comment"
          onClose={closeSheet}
          footer={<Button label="Post comment" isLoading={post.isRunning} onPress={post.run} />}
        >
          <TextField
            label="Your comment"
            isLabelHidden
            placeholder="A word of encouragement, or a prayer"
            value={text}
            onChangeText={changeText}
            errorMessage={isSubmitted ? validationMessage : undefined}
            maxLength={MAX_COMMENT_LENGTH}
            multiline
            autoFocus
          />
          <AppText variant="detail" color="textSecondary">
            {audience === 'team'
              ? 'The whole team can read it.'
              : 'Only the author and the leaders can read it.'}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
