import {type ReactElement, useState} from 'react';
import type {Control} from 'react-hook-form';
import {IconButton} from '@/components/ui/IconButton';
import {FormTextField} from '@/components/ui/TextField';
import {type Credentials, MIN_PASSWORD_LENGTH} from './authService';

interface PasswordFieldProps {
  control: Control<Credentials>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function PasswordField({
  control,
  isNewPassword,
  onSubmit,
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      control={control}
      name="password"
      label="Password"
      placeholder={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
