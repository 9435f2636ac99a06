import type { PropsWithChildren } from 'react';

export function LibraryProvider({ children }: PropsWithChildren) {
  return children;
}
