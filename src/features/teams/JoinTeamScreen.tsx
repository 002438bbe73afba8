import {joinTeamRequestSchema} from '@hitherto/domain/teams/requests';
import {zodResolver} from '@hookform/resolvers/zod';
import {router, useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {InfoCard} from '@/components/ui/InfoCard';
import {Screen, ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {FormTextField} from '@/components/ui/TextField';
import {useAction} from '@/context/useAction';
import {playSuccessHaptic} from '@/lib/device/haptics';
import {getFailureMessage, useTeamFunctions} from './hooks/useTeamFunctions';

/** A link only fills in the code. Joining always takes a tap, because it reveals the user's name. */
export function JoinTeamScreen(): ReactElement {
  const {code = ''} = useLocalSearchParams<{code?: string}>();
  const functions = useTeamFunctions();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(joinTeamRequestSchema),
    values: {inviteCode: String(code)},
  });
  const join = useAction(
    async (request: {inviteCode: string}) => {
      const teamId = await functions.enterTeam('joinTeam', request);
      playSuccessHaptic();
      router.replace(`/teams/${teamId}`);
    },
    (error) => setError('inviteCode', {message: getFailureMessage(error)}),
  );
  const submit = handleSubmit(join.run);

  return (
    <Screen>
      <ScreenHeader navigation="back" title="Join a team" isCompact />
      <ScreenScrollView>
        <AppText color="textSecondary">
          {code
            ? 'You’ve been invited. Your code is filled in below.'
            : 'Enter the code from your team’s leader, or paste their invitation.'}
        </AppText>
        <FormTextField
          control={control}
          name="inviteCode"
          label="Invite code"
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={!code}
          returnKeyType="join"
          onSubmitEditing={() => submit()}
        />
        <InfoCard
          icon="lock-closed"
          title="Your journal stays private"
          message="The team sees your name, and only the entries you choose to share."
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Join team" isLoading={join.isRunning} onPress={submit} />
      </ScreenFooter>
    </Screen>
  );
}
