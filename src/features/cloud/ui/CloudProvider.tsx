import type { PropsWithChildren } from 'react';

export function CloudProvider({ children }: PropsWithChildren) {
  return children;
}
