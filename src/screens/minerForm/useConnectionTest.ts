import { useEffect, useRef, useState } from 'react';

import type { MinerDriver } from '../../api/driver';
import { findDriver } from '../../api/registry';
import { EMPTY_CREDENTIAL_INPUT, toCredential } from '../../components/minerForm/CredentialFields';
import type { Miner } from '../../domain/miner';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useServices } from '../../hooks/useServices';
import { testConnection } from '../../services/connectionTest';
import type { ConnectionResult, ConnectionTarget } from '../../services/connectionTest';
import { logError } from '../../utils/runDetached';

function useHasCredential(minerId: string | undefined): boolean {
  const { credentials } = useServices();
  const [hasCredential, setHasCredential] = useState(false);
  useEffect(() => {
    if (minerId === undefined) return;
    credentials
      .readCredential(minerId)
      .then((stored) => setHasCredential(stored !== null), logError);
  }, [credentials, minerId]);
  return hasCredential;
}

/** The form's connection test, and the credential of the driver that it has detected. */
export function useConnectionTest(miner: Miner | undefined) {
  const services = useServices();
  const [result, setResult] = useState<ConnectionResult | null>(null);
  const [driver, setDriver] = useState(() => findDriver(miner?.driverId ?? null));
  const [credentialInput, setCredentialInput] = useState(EMPTY_CREDENTIAL_INPUT);
  const pendingTarget = useRef<ConnectionTarget | null>(null);
  const isMounted = useIsMounted();
  const hasCredential = useHasCredential(miner?.id);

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

  /** Null if the address was edited, or the form closed, before the test ended. */
  async function runTest(target: ConnectionTarget): Promise<ConnectionResult | null> {
    pendingTarget.current = target;
    const testResult = await testConnection(services, target, getCredential);
    if (pendingTarget.current !== target || !isMounted()) return null;
    setResult(testResult);
    if ('device' in testResult && testResult.device.driver !== driver) {
      setDriver(testResult.device.driver);
      setCredentialInput(EMPTY_CREDENTIAL_INPUT);
    }
    // The field of a device at a previous address would ask for the wrong key.
    if ('problem' in testResult && !miner && credentialInput.secret === '') setDriver(null);
    return testResult;
  }

  return {
    result,
    driver,
    hasStoredCredential: hasCredential && driver?.id === miner?.driverId,
    credentialInput,
    setCredentialInput,
    getTypedCredential,
    runTest,
    clearResult: () => {
      pendingTarget.current = null;
      setResult(null);
    },
  };
}
