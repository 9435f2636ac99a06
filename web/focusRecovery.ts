const MAX_HISTORY_LENGTH = 100;

function isReachable(element: Element): boolean {
  const dialog = document.querySelector('[aria-modal]');
  return (
    element !== document.body &&
    (dialog?.contains(element) ?? true) &&
    !element.closest('[inert], [disabled]') &&
    element.getClientRects().length > 0
  );
}

/**
 * When the focused control is removed or covered, returns the focus to the last one that is still
 * reachable, such as the button that opened a dialog or the Reader. It acts only for keyboard users,
 * because focusing a text field after a tap would raise the on-screen keyboard.
 */
export function startFocusRecovery(): void {
  let history: HTMLElement[] = [];
  let frameId = 0;

  function recordFocus(): void {
    const element = document.activeElement;
    if (!(element instanceof HTMLElement)) return;
    const others = history.filter((other) => other !== element && other.isConnected);
    history = [element, ...others].slice(0, MAX_HISTORY_LENGTH);
  }

  function recoverFocus(): void {
    if (document.activeElement && isReachable(document.activeElement)) return;
    const dialogControls = document.querySelectorAll<HTMLElement>('[aria-modal] [tabindex="0"]');
    [...history, ...dialogControls].find(isReachable)?.focus();
  }

  const observer = new MutationObserver(() => {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(recoverFocus);
  });
  function handleKeyDown({ key }: KeyboardEvent): void {
    // Returning to an earlier control would undo the user's own move.
    if (key === 'Tab') observer.disconnect();
    else
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['disabled'],
      });
  }

  addEventListener('focusin', recordFocus);
  // An iframe takes the focus without a `focusin` event.
  addEventListener('blur', recordFocus);
  addEventListener('keydown', handleKeyDown, { capture: true });
  addEventListener('pointerdown', () => observer.disconnect(), { capture: true });
}
