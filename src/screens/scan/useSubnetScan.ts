import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { DEFAULT_PREFIX_LENGTH, parseSubnetInput } from '../../domain/addressInput';
import type { SubnetError } from '../../domain/addressInput';
import { createSubnet, formatSubnet, parseIpv4 } from '../../domain/ipv4';
import { useServices } from '../../hooks/useServices';
import { useNetworkProblem } from '../../hooks/useStores';
import { logError, runDetached } from '../../utils/runDetached';

/** The subnet field, and a scan that starts by itself once the phone's subnet is reachable. */
export function useSubnetScan() {
  const { scan, connectivity } = useServices();
  const networkProblem = useNetworkProblem();
  const phoneAddress = useStore(connectivity.store, (state) => parseIpv4(state.ipAddress ?? ''));
  const [hasCheckedAccess, setHasCheckedAccess] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [subnetError, setSubnetError] = useState<SubnetError | null>(null);

  const phoneSubnetText =
    phoneAddress === null ? '' : formatSubnet(createSubnet(phoneAddress, DEFAULT_PREFIX_LENGTH));
  const subnetText = typedText ?? phoneSubnetText;

  function startScan() {
    const input = parseSubnetInput(subnetText);
    if ('error' in input) {
      setSubnetError(input.error);
      return;
    }
    Keyboard.dismiss();
    setTypedText(formatSubnet(input.subnet));
    runDetached(scan.startScan(input.subnet));
  }

  useEffect(() => {
    void connectivity
      .requestLocalNetworkAccess()
      .catch(logError)
      .then(() => setHasCheckedAccess(true));
    return scan.clearScan;
  }, [connectivity, scan]);

  const startFirstScan = useEffectEvent(() => {
    const input = parseSubnetInput(subnetText);
    const isUntouched = scan.store.getState().phase === 'idle' && typedText === null;
    if (isUntouched && 'subnet' in input) runDetached(scan.startScan(input.subnet));
  });
  const canScan = hasCheckedAccess && !networkProblem && phoneAddress !== null;
  useEffect(() => {
    if (canScan) startFirstScan();
  }, [canScan]);

  return {
    subnetText,
    subnetError,
    isSubnetUnknown: hasCheckedAccess && phoneAddress === null,
    startScan,
    changeSubnetText(text: string) {
      setTypedText(text);
      setSubnetError(null);
    },
  };
}
