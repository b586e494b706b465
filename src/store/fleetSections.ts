import { shallow } from 'zustand/vanilla/shallow';

import { arrangeFleet, searchMiners, type FleetSection } from '../domain/fleetOrder';
import type { Miner } from '../domain/miner';
import type { SortOrder } from '../domain/settings';
import type { FleetState } from './fleetStore';

function areSectionsEqual(first: FleetSection[], second: FleetSection[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ id, minerIds }, index) =>
        id === second[index]?.id && shallow(minerIds, second[index].minerIds),
    )
  );
}

/** The selector returns the same array until the order changes, so a reading re-renders no list. */
export function createSectionSelector(query: string, sortOrder: SortOrder) {
  let lastState: FleetState | undefined;
  let minersByName: Miner[] = [];
  let sections: FleetSection[] = [];

  return function selectSections(state: FleetState): FleetSection[] {
    if (state === lastState) return sections;
    if (state.miners !== lastState?.miners)
      minersByName = searchMiners(state.miners.values(), query);
    lastState = state;
    const nextSections = arrangeFleet(minersByName, state.statuses, sortOrder);
    if (!areSectionsEqual(sections, nextSections)) sections = nextSections;
    return sections;
  };
}
