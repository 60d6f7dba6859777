function getRootMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getRootMessage).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}

/** Runs a command-line entry point. A failure prints its cause and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getRootMessage(error));
    process.exitCode = 1;
  }
}
