import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { runDetached } from '../../utils/runDetached';
import { QueuedModal } from '../QueuedModal';
import { Celebration } from './Celebration';

/** Celebrates each miner's new blocks in turn. Dismissing it leaves the miner's card gold. */
export function CelebrationOverlay() {
  const { blocks } = useServices();
  // Closes the overlay even when the database cannot be written.
  const [dismissedId, setDismissedId] = useState(0);
  const event = useStore(blocks.store, ({ events }) =>
    [...events.values()].find(({ id, isCelebrated }) => !isCelebrated && id > dismissedId),
  );
  if (!event) return null;

  const dismissCelebration = () => {
    setDismissedId(event.id);
    runDetached(blocks.markCelebrated(event));
  };

  return (
    <QueuedModal onRequestClose={dismissCelebration}>
      <Celebration key={event.id} event={event} onDismiss={dismissCelebration} />
    </QueuedModal>
  );
}
