import { z } from 'zod';

import { parsePoolInput, type PoolInput } from '../../domain/poolInput';

export const POOL_FIELD_SHAPE = {
  url: z.string(),
  port: z.string(),
  worker: z.string(),
  password: z.string(),
};

/** A zod transform to a `PoolChange`. The message of each issue is a `PoolInputError`. */
export function transformPoolInput(input: PoolInput, context: z.RefinementCtx) {
  const { pool, errors } = parsePoolInput(input);
  if (pool) return pool;
  for (const [name, message] of Object.entries<string | undefined>(errors)) {
    if (message) context.addIssue({ code: 'custom', path: [name], message });
  }
  // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- Zod's marker for a failed transform.
  return z.NEVER;
}

export const poolFormSchema = z.object(POOL_FIELD_SHAPE).transform(transformPoolInput);
