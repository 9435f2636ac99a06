import type { PropsWithChildren } from 'react';

export function GestureSettingsScreen({ children }: PropsWithChildren) {
  return children;
}
