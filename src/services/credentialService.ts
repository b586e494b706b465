import { z } from 'zod';

import type { Credential } from '../domain/miner';
import type { ServiceContext } from './serviceContext';

const credentialSchema = z.object({ username: z.string().nullable(), secret: z.string() });

function getSecretKey(minerId: string): string {
  return `miner.${minerId}`;
}

export type CredentialService = ReturnType<typeof createCredentialService>;

/** Device passwords and API keys. They live only in the secure store. */
export function createCredentialService({ platform: { secrets } }: ServiceContext) {
  const loadedCredentials = new Map<string, Credential | null>();

  return {
    /** Returns the same object until the credential changes. Rejects while the store is locked. */
    async readCredential(minerId: string): Promise<Credential | null> {
      if (!loadedCredentials.has(minerId)) {
        const json = await secrets.readSecret(getSecretKey(minerId));
        const credential = json === null ? null : credentialSchema.parse(JSON.parse(json));
        if (!loadedCredentials.has(minerId)) loadedCredentials.set(minerId, credential);
      }
      return loadedCredentials.get(minerId) ?? null;
    },
    async saveCredential(minerId: string, credential: Credential): Promise<void> {
      await secrets.writeSecret(getSecretKey(minerId), JSON.stringify(credential));
      loadedCredentials.set(minerId, { ...credential });
    },
    async deleteCredential(minerId: string): Promise<void> {
      await secrets.deleteSecret(getSecretKey(minerId));
      loadedCredentials.delete(minerId);
    },
  };
}
