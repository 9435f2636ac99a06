/** Returns a function that calls `callback` once no further call has come for `delayMs`. */
export function debounce(callback: () => void, delayMs: number): () => void {
  let timer: number | undefined;
  return () => {
    window.clearTimeout(timer);
    timer = window.setTimeout(callback, delayMs);
  };
}
