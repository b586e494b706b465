import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { ControlStateResult } from '../../services/control/controlService';
import { runDetached } from '../../utils/runDetached';

export type ControlStateReads = ReadonlyMap<string, ControlStateResult>;

/**
 * Only a device knows its work modes. Rows request them as they come on screen, so that a large
 * group is not read as a whole. The reads expire when the screen regains focus.
 */
export function useControlStateReads() {
  const { control } = useServices();
  const [reads, setReads] = useState<ControlStateReads>(new Map());
  const pendingIds = useRef(new Set<string>());
  useFocusEffect(useCallback(() => setReads(new Map()), []));

  const requestRead = useCallback(
    (minerId: string) => {
      if (pendingIds.current.has(minerId)) return;
      pendingIds.current.add(minerId);
      const read = control.readControlState(minerId).then((result) => {
        pendingIds.current.delete(minerId);
        setReads((previousReads) => new Map(previousReads).set(minerId, result));
      });
      runDetached(read);
    },
    [control],
  );

  return { reads, requestRead };
}
