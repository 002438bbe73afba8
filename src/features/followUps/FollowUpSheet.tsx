import {MAX_FOLLOW_UP_LENGTH} from '@hitherto/domain/entries/limits';
import {type ReactElement, useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {DateSheet} from '@/components/ui/DateSheet';
import {Row} from '@/components/ui/Layout';
import {Sheet} from '@/components/ui/Sheet';
import {TextField} from '@/components/ui/TextField';
import {useJournal, useJournalQuery, useToday} from '@/context/journal';
import {useAction} from '@/context/useAction';
import {useAutosave} from '@/context/useAutosave';
import type {Entry, FollowUp} from '@/lib/database/schema/journal';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {formatShortDate} from '@/lib/formatting';
import {
  type FollowUpDraftId,
  type FollowUpValues,
  getFollowUpDraft,
  saveFollowUpDraft,
} from './followUpDraftRepository';
import {getFollowUpTextSchema} from './followUpRepository';

const FIELD_TEXTS = {
  note: {label: 'Follow-up', placeholder: 'What has happened, or what have you seen since?'},
  status_change: {label: 'What happened? (optional)', placeholder: 'Tell it in your own words.'},
};

interface FollowUpSheetProps {
  entry: Entry;
  kind: keyof typeof FIELD_TEXTS;
  title: string;
  submitLabel?: string;
  /** The follow-up to edit. Omit it for a new one. */
  followUp?: FollowUp;
  /** The sheet stays open; a rejection is shown and keeps the text. */
  onSubmit: (values: FollowUpValues) => Promise<void>;
  onClose: () => void;
}

interface FollowUpFormProps extends FollowUpSheetProps {
  draftId: FollowUpDraftId;
  draft: FollowUpValues | null;
}

function FollowUpForm({
  entry,
  kind,
  title,
  submitLabel = 'Save follow-up',
  followUp,
  onSubmit,
  onClose,
  draftId,
  draft,
}: FollowUpFormProps): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const savedValues = {text: followUp?.text ?? '', occurredAt: followUp?.occurredAt ?? today};
  const [values, setValues] = useState(draft ?? savedValues);
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const {scheduleSave, flushSave} = useAutosave((draftValues: FollowUpValues | null) =>
    saveFollowUpDraft(journal, draftId, draftValues),
  );
  const {error} = getFollowUpTextSchema(kind).safeParse(values.text);
  const dateText = formatShortDate(values.occurredAt, today);

  function changeValues(changes: Partial<FollowUpValues>): void {
    const nextValues = {...values, ...changes};
    setValues(nextValues);
    setIsDraftRestored(false);
    scheduleSave(nextValues.text.trim() === savedValues.text ? null : nextValues);
  }

  const submit = useAction(async () => {
    setIsSubmitted(true);
    if (error) return;
    flushSave();
    await onSubmit(values);
    playSuccessHaptic();
  });

  if (isPickingDate) {
    return (
      <DateSheet
        title="When did it happen?"
        selectedDate={values.occurredAt}
        minDate={entry.occurredAt < today ? entry.occurredAt : today}
        maxDate={today}
        onSelect={(occurredAt) => changeValues({occurredAt})}
        onClose={() => setIsPickingDate(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <TextField
        {...FIELD_TEXTS[kind]}
        value={values.text}
        onChangeText={(text) => changeValues({text})}
        errorMessage={isSubmitted ? error?.issues[0]?.message : undefined}
        maxLength={MAX_FOLLOW_UP_LENGTH}
        multiline
        autoFocus={kind === 'note'}
      />
      <Row isWrapping isSpaceBetween>
        <Chip
          text={dateText}
          label={`When it happened: ${dateText}`}
          icon="calendar-outline"
          trailingIcon="chevron-down"
          onPress={() => setIsPickingDate(true)}
        />
        {isDraftRestored && (
          <Button
            label="Discard draft"
            variant="text"
            isCompact
            onPress={() => changeValues(savedValues)}
          />
        )}
      </Row>
    </Sheet>
  );
}

/** Asks for a follow-up's text and date. Unsaved text is restored the next time that it opens. */
export function FollowUpSheet(props: FollowUpSheetProps): ReactElement | null {
  const draftId = {entryId: props.entry.id, draftKey: props.followUp?.id ?? props.kind};
  // No table is listed: the draft only initializes the form.
  const query = useJournalQuery(['followUpDraft', draftId], [], (journal) =>
    getFollowUpDraft(journal, draftId),
  );
  if (query.isPending) return null;
  return <FollowUpForm {...props} draftId={draftId} draft={query.data ?? null} />;
}
