import type { Miner } from '../../src/domain/miner';
import type { Services } from '../../src/services/createServices';

export function seedHistory(_services: Services, _miners: Miner[]): Promise<void> {
  return Promise.resolve();
}
