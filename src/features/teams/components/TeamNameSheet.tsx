import {MAX_TEAM_NAME_LENGTH} from '@hitherto/domain/teams/limits';
import {teamNameFormSchema} from '@hitherto/domain/teams/requests';
import {type ReactElement, useState} from 'react';
import {TextPromptSheet} from '@/components/ui/TextPromptSheet';
import {useAction} from '@/context/useAction';
import {getFailureMessage} from '../hooks/useTeamFunctions';

interface TeamNameSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  initialValue?: string;
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

export function TeamNameSheet({saveName, ...sheetProps}: TeamNameSheetProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();
  const save = useAction(
    async (name: string) => {
      setErrorMessage(undefined);
      await saveName(name);
      sheetProps.onClose();
    },
    (error) => setErrorMessage(getFailureMessage(error)),
  );
  return (
    <TextPromptSheet
      {...sheetProps}
      label="Team name"
      placeholder="Tuesday Prayer"
      schema={teamNameFormSchema.shape.name}
      maxLength={MAX_TEAM_NAME_LENGTH}
      errorMessage={errorMessage}
      isLoading={save.isRunning}
      onSubmit={save.run}
    />
  );
}
