import type { BackButton } from '../../ports/device';

const GUARD_ENTRY_STATE = 'backButtonGuard';

/** Keeps one extra history entry, so that Back fires `popstate` instead of leaving the app. */
export function createBackButton(): BackButton {
  let listeners: (() => void)[] = [];

  function pushGuardEntry(): void {
    if (history.state !== GUARD_ENTRY_STATE) history.pushState(GUARD_ENTRY_STATE, '');
  }

  addEventListener('popstate', ({ state }) => {
    if (state === GUARD_ENTRY_STATE) return;
    const listener = listeners.at(-1);
    if (listener) {
      pushGuardEntry();
      listener();
    } else {
      // The entry has outlived its listeners, and must not cost the user a press.
      history.back();
    }
  });

  return {
    subscribe(listener) {
      pushGuardEntry();
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}
