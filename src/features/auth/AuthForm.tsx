import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Column} from '@/components/ui/Layout';
import {Notice, OfflineNotice} from '@/components/ui/Notice';
import {FormTextField} from '@/components/ui/TextField';
import {useServices} from '@/context/services';
import {useSession} from '@/context/session';
import {
  type AuthMode,
  CREDENTIAL_SCHEMAS,
  type Credentials,
  MIN_PASSWORD_LENGTH,
  registerAccount,
  requestPasswordReset,
  signInWithGoogle,
  signInWithPassword,
} from './authService';
import {useAuthAttempt} from './useAuthAttempt';

const MODE_TEXTS = {
  signIn: {title: 'Welcome', submitLabel: 'Sign in'},
  createAccount: {title: 'Begin your journal', submitLabel: 'Create account'},
  resetPassword: {title: 'Reset your password', submitLabel: 'Send reset link'},
};

interface AuthFormProps {
  mode: AuthMode;
  initialEmail: string;
  onModeChange: (mode: AuthMode, email: string) => void;
}

export function AuthForm({mode, initialEmail, onModeChange}: AuthFormProps): ReactElement {
  const {
    firebase: {auth},
    googleSignIn,
  } = useServices();
  const session = useSession();
  const {run, isRunning, failure} = useAuthAttempt();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isResetSent, setIsResetSent] = useState(false);
  const {control, handleSubmit, getValues, setFocus} = useForm<Credentials>({
    resolver: zodResolver(CREDENTIAL_SCHEMAS[mode]),
    defaultValues: {email: initialEmail, password: ''},
  });

  async function sendCredentials(credentials: Credentials): Promise<void> {
    if (mode === 'resetPassword') {
      await requestPasswordReset(auth, credentials.email);
      setIsResetSent(true);
    } else {
      const authenticate = mode === 'signIn' ? signInWithPassword : registerAccount;
      await session.start(await authenticate(auth, credentials));
    }
  }

  const submitForm = handleSubmit((credentials) => run(() => sendCredentials(credentials)));
  const changeMode = (nextMode: AuthMode): void => onModeChange(nextMode, getValues('email'));
  const hasPassword = mode !== 'resetPassword';

  return (
    <Column>
      <AppText role="heading" variant="sectionTitle">
        {MODE_TEXTS[mode].title}
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={hasPassword ? 'next' : 'send'}
        onSubmitEditing={() => (hasPassword ? setFocus('password') : submitForm())}
      />
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          label="Password"
          placeholder={
            mode === 'createAccount' ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined
          }
          secureTextEntry={!isPasswordVisible}
          autoComplete={mode === 'createAccount' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
          trailing={
            <IconButton
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      )}
      {failure?.reason === 'offline' && (
        <OfflineNotice message="Connect to continue." onRetry={() => run(failure.task)} />
      )}
      {failure?.reason === 'refused' && (
        <Notice icon="alert-circle" color="error" title={failure.message} />
      )}
      {isResetSent && (
        <Notice
          icon="mail"
          color="fulfilled"
          title="Check your email"
          message="If that address has an account, a reset link is on its way."
        />
      )}
      <Button label={MODE_TEXTS[mode].submitLabel} isLoading={isRunning} onPress={submitForm} />
      {hasPassword && googleSignIn && (
        <Button
          label="Continue with Google"
          icon="logo-google"
          variant="neutral"
          isDisabled={isRunning}
          onPress={() => run(async () => session.start(await signInWithGoogle(auth, googleSignIn)))}
        />
      )}
      {mode === 'signIn' ? (
        <Column gap="none">
          <Button
            label="Create an account"
            variant="text"
            isCompact
            onPress={() => changeMode('createAccount')}
          />
          <Button
            label="Forgot password?"
            variant="text"
            isCompact
            onPress={() => changeMode('resetPassword')}
          />
        </Column>
      ) : (
        <Button
          label="Back to sign in"
          variant="text"
          isCompact
          onPress={() => changeMode('signIn')}
        />
      )}
    </Column>
  );
}
