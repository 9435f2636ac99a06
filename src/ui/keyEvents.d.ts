import type { NativeSyntheticEvent } from 'react-native';

declare module 'react-native' {
  // React Native and react-native-web both implement this prop, but its types omit it.
  interface ViewProps {
    onKeyDown?: (
      event: NativeSyntheticEvent<{
        key: string;
        ctrlKey: boolean;
        metaKey: boolean;
        shiftKey: boolean;
      }>,
    ) => void;
  }
}
