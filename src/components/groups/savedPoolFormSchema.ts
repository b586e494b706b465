import { z } from 'zod';

import { COINS, MINING_MODES } from '../../domain/miner';
import { isValidPoolName } from '../../domain/savedPool';
import { POOL_FIELD_SHAPE, transformPoolInput } from '../control/poolFormSchema';

/** The name is checked in the transform, so that its error and the pool's appear together. */
export const savedPoolFormSchema = z
  .object({
    ...POOL_FIELD_SHAPE,
    name: z.string().trim(),
    coin: z.enum(COINS),
    mode: z.enum(MINING_MODES),
    removesPassword: z.boolean(),
  })
  .transform(({ name, coin, mode, removesPassword, ...poolInput }, context) => {
    if (!isValidPoolName(name))
      context.addIssue({ code: 'custom', path: ['name'], message: 'name' });
    const pool = transformPoolInput(poolInput, context);
    const password = pool.password ?? (removesPassword ? null : undefined);
    return { ...pool, name, coin, mode, password };
  });
