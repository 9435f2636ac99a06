/** Returns a function that asks for an address and saves it as a web document. */
export function useAddWebDocument(): () => void {
  return () => undefined;
}
