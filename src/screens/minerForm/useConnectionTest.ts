import { useState } from 'react';

import type { MinerDriver } from '../../api/driver';
import { findDriver } from '../../api/registry';
import { EMPTY_CREDENTIAL_INPUT, toCredential } from '../../components/minerForm/CredentialFields';
import type { Miner } from '../../domain/miner';
import { useServices } from '../../hooks/useServices';
import { testConnection } from '../../services/connectionTest';
import type { ConnectionResult, ConnectionTarget } from '../../services/connectionTest';

/** The form's connection test, and the credential of the driver that it has detected. */
export function useConnectionTest(miner: Miner | undefined) {
  const services = useServices();
  const [result, setResult] = useState<ConnectionResult | null>(null);
  const [driver, setDriver] = useState(() => findDriver(miner?.driverId ?? null));
  const [credentialInput, setCredentialInput] = useState(EMPTY_CREDENTIAL_INPUT);

  /** Null unless something was typed for the driver with `driverId`. */
  function getTypedCredential(driverId: string | null) {
    return driver?.id === driverId ? toCredential(credentialInput, driver) : null;
  }

  async function getCredential({ id }: MinerDriver) {
    const hasStoredDriver = miner?.driverId === id;
    return (
      getTypedCredential(id) ??
      (hasStoredDriver ? await services.credentials.readCredential(miner.id) : null)
    );
  }

  async function runTest(target: ConnectionTarget): Promise<ConnectionResult> {
    const testResult = await testConnection(services, target, getCredential);
    setResult(testResult);
    if ('device' in testResult && testResult.device.driver !== driver) {
      setDriver(testResult.device.driver);
      setCredentialInput(EMPTY_CREDENTIAL_INPUT);
    }
    return testResult;
  }

  return {
    result,
    driver,
    credentialInput,
    setCredentialInput,
    getTypedCredential,
    runTest,
    clearResult: () => setResult(null),
  };
}
