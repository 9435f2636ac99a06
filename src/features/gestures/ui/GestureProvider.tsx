import type { PropsWithChildren } from 'react';

export function GestureProvider({ children }: PropsWithChildren) {
  return children;
}
