import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Column} from '@/components/ui/Layout';
import {Notice, OfflineNotice} from '@/components/ui/Notice';
import {FormTextField} from '@/components/ui/TextField';
import {useServices} from '@/context/services';
import {useAndroidBack} from '@/lib/device/useAndroidBack';
import type {Account} from '@/lib/journal';
import {
  type AuthMode,
  CREDENTIAL_SCHEMAS,
  type Credentials,
  registerAccount,
  requestPasswordReset,
  signInWithGoogle,
  signInWithPassword,
} from './authService';
import {PasswordField} from './PasswordField';
import {useAuthAttempt} from './useAuthAttempt';

const MODE_TEXTS = {
  signIn: {title: 'Welcome', submitLabel: 'Sign in'},
  createAccount: {title: 'Begin your journal', submitLabel: 'Create account'},
  resetPassword: {title: 'Reset your password', submitLabel: 'Send reset link'},
};

const MODE_LINK_LABELS: Record<AuthMode, string> = {
  signIn: 'Back to sign in',
  createAccount: 'Create an account',
  resetPassword: 'Forgot password?',
};

interface AuthFormProps {
  /** The modes that Sign-in links to. Every other mode links back to Sign-in. */
  otherModes: AuthMode[];
  initialEmail: string;
  /** A rejection is shown in the form. */
  onAuthenticated: (account: Account) => Promise<void>;
}

interface ModeFormProps extends AuthFormProps {
  mode: AuthMode;
  onModeChange: (mode: AuthMode, email: string) => void;
}

function ModeForm({
  mode,
  otherModes,
  initialEmail,
  onModeChange,
  onAuthenticated,
}: ModeFormProps): ReactElement {
  const {
    firebase: {auth},
    googleSignIn,
  } = useServices();
  const {run, isRunning, failure} = useAuthAttempt();
  const [wasGoogleAttempt, setWasGoogleAttempt] = useState(false);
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
      await onAuthenticated(await authenticate(auth, credentials));
    }
  }

  const submitForm = handleSubmit((credentials) => {
    setWasGoogleAttempt(false);
    setIsResetSent(false);
    return run(() => sendCredentials(credentials));
  });

  function continueWithGoogle(): void {
    if (!googleSignIn) return;
    setWasGoogleAttempt(true);
    void run(async () => onAuthenticated(await signInWithGoogle(auth, googleSignIn)));
  }

  const hasPassword = mode !== 'resetPassword';
  const linkedModes: AuthMode[] = mode === 'signIn' ? otherModes : ['signIn'];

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
        <PasswordField
          control={control}
          isNewPassword={mode === 'createAccount'}
          onSubmit={submitForm}
        />
      )}
      {failure?.reason === 'offline' && (
        <OfflineNotice
          message="Connect to continue."
          onRetry={wasGoogleAttempt ? continueWithGoogle : submitForm}
        />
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
          onPress={continueWithGoogle}
        />
      )}
      <Column gap="none">
        {linkedModes.map((linkedMode) => (
          <Button
            key={linkedMode}
            label={MODE_LINK_LABELS[linkedMode]}
            variant="text"
            isCompact
            onPress={() => onModeChange(linkedMode, getValues('email'))}
          />
        ))}
      </Column>
    </Column>
  );
}

/** Changing the mode keeps the typed email, and clears the password and the errors. */
export function AuthForm({initialEmail, ...props}: AuthFormProps): ReactElement {
  const [{mode, email}, setForm] = useState({mode: 'signIn' as AuthMode, email: initialEmail});
  useAndroidBack(mode !== 'signIn', () => setForm({mode: 'signIn', email}));
  return (
    <ModeForm
      {...props}
      key={mode}
      mode={mode}
      initialEmail={email}
      onModeChange={(nextMode, typedEmail) => setForm({mode: nextMode, email: typedEmail})}
    />
  );
}
