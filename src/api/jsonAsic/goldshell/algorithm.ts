import type { Coin } from '../../../domain/miner';
import { listField, numberField, objectField, textField } from '../../replyFields';

export const ALGORITHM_PATH = '/mcb/algosetting';

const SCRYPT_MODEL_PATTERN = /doge|-LT|DG/i;

const algorithmSchema = objectField({
  algos: listField(objectField({ name: textField })),
  algo_select: numberField,
});

/** A name such as `scrypt(LTC)` or `blake2b(SC)`. */
export function parseAlgorithmName(json: unknown): string | null {
  const { algos, algo_select: index } = algorithmSchema.parse(json);
  return algos[index ?? 0]?.name ?? null;
}

function isScrypt(algorithmName: string | null): boolean {
  return algorithmName?.toLowerCase().startsWith('scrypt') === true;
}

/** Most models mine other coins. The model name decides only where the algorithm is not readable. */
export function getCoin(algorithmName: string | null, model: string | null): Coin | null {
  const isLitecoin = algorithmName
    ? isScrypt(algorithmName)
    : SCRYPT_MODEL_PATTERN.test(model ?? '');
  return isLitecoin ? 'LTC' : null;
}

/** A Byte's cards can run different algorithms. The app follows Scrypt, else the first one. */
export function findMonitoredGroup<Group extends { name: string | null }>(
  groups: Group[],
): Group | undefined {
  return groups.find(({ name }) => isScrypt(name)) ?? groups[0];
}
