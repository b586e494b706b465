import { useEffect, useState } from 'react';

import type { ControlStateResult } from '../services/control/controlService';
import { runDetached } from '../utils/runDetached';
import { useServices } from './useServices';

/** Reads the device once per mount. Null while the read is in progress. */
export function useControlState(minerId: string): ControlStateResult | null {
  const { control } = useServices();
  const [read, setRead] = useState<{ minerId: string; result: ControlStateResult } | null>(null);
  useEffect(() => {
    runDetached(control.readControlState(minerId).then((result) => setRead({ minerId, result })));
  }, [control, minerId]);
  return read?.minerId === minerId ? read.result : null;
}
