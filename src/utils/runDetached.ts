/** Runs work that no caller awaits, and logs its failure instead of leaving it unhandled. */
export function runDetached(work: Promise<unknown>): void {
  work.catch(logError);
}

export function logError(error: unknown): void {
  console.error(error);
}
