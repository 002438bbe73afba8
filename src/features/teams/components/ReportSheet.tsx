import {MAX_REPORT_NOTE_LENGTH} from '@hitherto/domain/teams/limits';
import {
  REPORT_REASONS,
  type ReportForm,
  reportFormSchema,
  type ReportReason,
} from '@hitherto/domain/teams/report';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {OptionList} from '@/components/ui/OptionSheet';
import {Sheet} from '@/components/ui/Sheet';
import {FormTextField} from '@/components/ui/TextField';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {getFailureMessage, useTeamFunctions} from '../hooks/useTeamFunctions';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  unkind: 'Unkind or harmful',
  private_information: 'Shares someone’s private matter',
  spam: 'Spam or advertising',
  other: 'Something else',
};

interface ReportSheetProps {
  shareId: string;
  commentId: string | null;
  onClose: () => void;
}

export function ReportSheet({shareId, commentId, onClose}: ReportSheetProps): ReactElement {
  const functions = useTeamFunctions();
  const {control, handleSubmit, setError, formState} = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {note: ''},
  });
  const {field: reason} = useController({control, name: 'reason'});
  const send = useAction(
    async (form: ReportForm) => {
      await functions.runCommand('reportContent', {...form, shareId, commentId});
      onClose();
      showToast({message: 'Sent to the leaders. Thank you.'});
    },
    (error) => setError('root', {message: getFailureMessage(error)}),
  );
  const errorMessage = (formState.errors.reason ?? formState.errors.root)?.message;

  return (
    <Sheet
      title="Report to the leaders"
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Notice icon="alert-circle" color="error" title={errorMessage} />}
          <Button label="Send report" isLoading={send.isRunning} onPress={handleSubmit(send.run)} />
        </>
      }
    >
      <AppText color="textSecondary">
        Only this team’s leaders see your report and your name.
      </AppText>
      <OptionList
        options={REPORT_REASONS.map((value) => ({value, label: REPORT_REASON_LABELS[value]}))}
        selectedValue={reason.value}
        onSelect={reason.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label="Anything to add? (optional)"
        maxLength={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}
