import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '@/context/theme';
import {radii, spacing, typography} from '@/styles/tokens';
import {AppText} from './AppText';
import {FieldFooter} from './FieldFooter';
import {Column, Row} from './Layout';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  errorMessage?: string;
  /** Shown in the counter. It never reaches the input, which would cut pasted text silently. */
  maxLength?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  maxLength,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.border;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText variant="detailStrong" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <Row
        gap="none"
        style={[
          styles.box,
          {backgroundColor: colors.inset, borderColor: errorMessage ? colors.error : focusColor},
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.text}]}
        />
        {trailing}
      </Row>
      <FieldFooter
        errorMessage={errorMessage}
        length={inputProps.value.length}
        maxLength={maxLength}
      />
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {borderWidth: 1.5, borderRadius: radii.input},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
