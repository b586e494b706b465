/** Whether the miner has a pool change that the user has not accepted. */
export function useHasPoolChange(_minerId: string): boolean {
  return false;
}
