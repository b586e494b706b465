import { FleetFileCard } from '../sync/FleetFileCard';
import { SyncCard } from '../sync/SyncCard';

export function SyncSection() {
  return (
    <>
      <SyncCard />
      <FleetFileCard />
    </>
  );
}
