import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { isCloudError } from '../../../core/CloudError';
import { describeError } from '../../../core/errors';
import type { CloudCredentials } from '../../../ports/CloudStore';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { credentialsSchema } from '../credentials';
import { useCloudConnector } from './CloudContext';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function ConnectForm({ onConnected }: { onConnected?: () => void }) {
  const connector = useCloudConnector();
  const { suggestedBaseUrl = '' } = useRuntime().services;
  const [baseUrl, setBaseUrl] = useState(
    connector.state.getState().credentials?.baseUrl ?? suggestedBaseUrl,
  );
  const [libraryKey, setLibraryKey] = useState('');
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const [errors, setErrors] = useState<Partial<Record<keyof CloudCredentials, string>>>({});
  const [attempt, setAttempt] = useState<AbortController | null>(null);
  const keyInputRef = useRef<TextInput>(null);

  useEffect(() => () => attempt?.abort(), [attempt]);

  async function submitCredentials(): Promise<void> {
    const { data, error } = credentialsSchema.safeParse({ baseUrl, libraryKey });
    const fieldErrors = error && z.flattenError(error).fieldErrors;
    setErrors({ baseUrl: fieldErrors?.baseUrl?.[0], libraryKey: fieldErrors?.libraryKey?.[0] });
    if (!data || attempt) return;

    const controller = new AbortController();
    setAttempt(controller);
    try {
      await connector.connectToServer(data, controller.signal);
      onConnected?.();
    } catch (failure) {
      const field = isCloudError(failure, 'unauthorized') ? 'libraryKey' : 'baseUrl';
      if (!controller.signal.aborted) setErrors({ [field]: describeError(failure) });
    } finally {
      setAttempt(null);
    }
  }

  return (
    <Column gap="lg">
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Server address"
        placeholder="https://scores.example.com"
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        value={baseUrl}
        error={errors.baseUrl}
        onChangeText={setBaseUrl}
        onSubmitEditing={() => keyInputRef.current?.focus()}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        ref={keyInputRef}
        label="Library key"
        hint="Keep the address and key somewhere safe. They restore your library on a new device."
        secureTextEntry={!isKeyVisible}
        trailing={
          <IconButton
            icon={isKeyVisible ? EyeOff : Eye}
            label={isKeyVisible ? 'Hide key' : 'Show key'}
            color="textMuted"
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
        }
        enterKeyHint="done"
        submitBehavior="submit"
        value={libraryKey}
        error={errors.libraryKey}
        onChangeText={setLibraryKey}
        onSubmitEditing={() => void submitCredentials()}
      />
      <Button
        label="Connect"
        variant="primary"
        isBusy={attempt !== null}
        onPress={() => void submitCredentials()}
      />
      {attempt && <Button label="Cancel" onPress={() => attempt.abort()} />}
    </Column>
  );
}
