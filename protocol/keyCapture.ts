/** The members of a DOM `KeyboardEvent` that `captureKey` uses. */
interface KeyEvent {
  key: string;
  repeat: boolean;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
}

const RESERVED_KEY_PATTERN = /^(Tab|Shift|Control|Alt|Meta|CapsLock|Unidentified|F5|F11|F12)$/;

/**
 * Takes a key press that may come from a pedal, and returns its key. Returns `null` for
 * auto-repeat, and leaves shortcuts and focus navigation to the browser.
 */
export function captureKey(event: KeyEvent): string | null {
  if (event.altKey || event.ctrlKey || event.metaKey) return null;
  if (RESERVED_KEY_PATTERN.test(event.key)) return null;
  event.preventDefault();
  return event.repeat ? null : event.key;
}
