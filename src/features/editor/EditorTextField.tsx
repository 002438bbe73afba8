import type {EntryFields} from '@hitherto/domain/entries/entryFields';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, TextInput} from 'react-native';
import {FieldFooter} from '@/components/ui/FieldFooter';
import {Column} from '@/components/ui/Layout';
import {useTheme} from '@/context/theme';
import {getMaxFontMultiplier, MIN_TOUCH_SIZE, type TextVariant, typography} from '@/styles/tokens';

const MIN_HEIGHTS = {title: MIN_TOUCH_SIZE, body: 162};

interface EditorTextFieldProps {
  name: 'title' | 'body';
  label: string;
  placeholder: string;
  variant: TextVariant;
  /** Shown in the counter. It never reaches the input, which would cut pasted text silently. */
  maxLength: number;
}

/** A borderless field that grows with its text. */
export function EditorTextField({
  name,
  label,
  placeholder,
  variant,
  maxLength,
}: EditorTextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController<EntryFields, 'title' | 'body'>({name});

  return (
    <Column gap="xs">
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontMultiplier(variant)}
        multiline
        scrollEnabled={false}
        submitBehavior={name === 'title' ? 'blurAndSubmit' : 'newline'}
        style={[
          typography[variant],
          styles.input,
          {color: colors.text, minHeight: MIN_HEIGHTS[name]},
        ]}
      />
      <FieldFooter
        errorMessage={fieldState.error?.message}
        length={value.length}
        maxLength={maxLength}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 0,
    paddingVertical: 7,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
