import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';

const IsDarkContext = createContext(false);
const ForceDarkContext = createContext<(isForced: boolean) => void>(() => undefined);

/** Follows the system's color scheme, unless a screen forces the dark one. */
export function ColorSchemeProvider({ children }: PropsWithChildren) {
  const [isDarkForced, setIsDarkForced] = useState(false);
  const isDark = useColorScheme() === 'dark' || isDarkForced;
  return (
    <ForceDarkContext value={setIsDarkForced}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <IsDarkContext value={isDark}>{children}</IsDarkContext>
    </ForceDarkContext>
  );
}

export function useIsDarkScheme(): boolean {
  return useContext(IsDarkContext);
}

/** Makes the whole app dark while `isForced`, so that no bright bar lights up a dark stage. */
export function useForcedDarkScheme(isForced: boolean): void {
  const setIsDarkForced = useContext(ForceDarkContext);
  useLayoutEffect(() => {
    setIsDarkForced(isForced);
    return () => setIsDarkForced(false);
  }, [isForced, setIsDarkForced]);
}
