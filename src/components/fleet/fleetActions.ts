import { createContext, useContext } from 'react';

/** What an item asks of the dashboard, which owns the selection and the sheets. */
export interface FleetActions {
  /** The miner in the detail pane of a wide window. */
  selectedMinerId: string | null;
  openMiner: (minerId: string) => void;
  requestDeletion: (minerId: string) => void;
  requestCredential: (minerId: string) => void;
}

export const FleetActionsContext = createContext<FleetActions | null>(null);

export function useFleetActions(): FleetActions {
  const actions = useContext(FleetActionsContext);
  if (!actions) throw new Error('useFleetActions requires a FleetActionsContext provider');
  return actions;
}
