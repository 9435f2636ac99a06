import { createContext, useContext } from 'react';

/** Creates a context, and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useRequiredContext] as const;
}
