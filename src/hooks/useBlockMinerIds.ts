const NONE = new Set<string>();

/** The miners that have an unacknowledged block. */
export function useBlockMinerIds(): ReadonlySet<string> {
  return NONE;
}
