import {type ReactElement, useState} from 'react';
import type {z} from 'zod';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {TextField} from './TextField';

interface TextPromptSheetProps {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  initialValue?: string;
  schema: z.ZodType<string>;
  maxLength: number;
  submitLabel: string;
  /** A refusal that arrived after submitting. */
  errorMessage?: string;
  isLoading?: boolean;
  onSubmit: (value: string) => void;
  onClose: () => void;
}

/** Asks for one line of text, such as a name. */
export function TextPromptSheet({
  title,
  message,
  initialValue = '',
  schema,
  submitLabel,
  errorMessage,
  isLoading,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (result.success) onSubmit(result.data);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isLoading={isLoading} onPress={handleSubmit} />}
    >
      {message && <AppText color="textSecondary">{message}</AppText>}
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={setText}
        errorMessage={isSubmitted ? (result.error?.issues[0]?.message ?? errorMessage) : undefined}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}
