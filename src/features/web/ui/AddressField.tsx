import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { TextField } from '../../../ui/TextField';
import { webAddressSchema } from '../webAddress';

export const ADDRESS_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  placeholder: 'example.com/recipe',
} satisfies TextInputProps;

interface AddressFieldProps {
  url: string;
  trailing?: ReactNode;
  onSubmit: (url: string) => void;
}

export function AddressField({ url, trailing, onSubmit }: AddressFieldProps) {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [previousUrl, setPreviousUrl] = useState(url);

  // A new page replaces an abandoned draft, but not text that is being typed.
  if (url !== previousUrl) {
    setPreviousUrl(url);
    if (!isFocused) setDraft(null);
  }

  function submitAddress(text: string): void {
    const result = webAddressSchema.safeParse(text);
    setDraft(result.success ? null : { text, error: result.error.issues[0]?.message });
    if (!result.success) return;
    Keyboard.dismiss();
    onSubmit(result.data);
  }

  const text = draft?.text ?? url;
  return (
    <TextField
      {...ADDRESS_INPUT_PROPS}
      label="Address"
      isLabelHidden
      icon={Globe}
      enterKeyHint="go"
      submitBehavior="submit"
      selectTextOnFocus
      value={text}
      error={draft?.error}
      trailing={trailing}
      onChangeText={(nextText) => setDraft({ text: nextText })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={() => submitAddress(text)}
    />
  );
}
