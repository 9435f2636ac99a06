/** A failure that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}

/** Node.js reports a refused connection to a host with several addresses as an AggregateError. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
