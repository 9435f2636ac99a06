import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { describeError } from '../../core/errors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';

export interface TextPromptOptions<Value> {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  submitLabel: string;
  /** Validates the text. Its first issue is shown beside the field. */
  schema: z.ZodType<Value>;
  /** Runs before the dialog closes. If it rejects, the error is shown and the text is kept. */
  onSubmit?: (value: Value) => Promise<unknown>;
  inputProps?: Omit<TextInputProps, 'style'>;
}

interface TextPromptDialogProps<Value> extends TextPromptOptions<Value> {
  onClose: (value?: Value) => void;
}

export function TextPromptDialog<Value>(props: TextPromptDialogProps<Value>) {
  const { title, message, label, submitLabel, schema, onSubmit, inputProps, onClose } = props;
  const [text, setText] = useState(props.initialText ?? '');
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText() {
    if (isSubmitting) return;
    const result = schema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    setIsSubmitting(true);
    try {
      await onSubmit?.(result.data);
      onClose(result.data);
    } catch (submitError) {
      setError(describeError(submitError));
      setIsSubmitting(false);
    }
  }

  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button
        label={submitLabel}
        variant="primary"
        isBusy={isSubmitting}
        onPress={() => void submitText()}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <AppText>{message}</AppText> : null}
      <TextField
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        {...inputProps}
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => void submitText()}
      />
    </Sheet>
  );
}
