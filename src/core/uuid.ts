/** Creates a version 4 UUID. Hermes has no `crypto`, and record IDs need not be unpredictable. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const nibble = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
