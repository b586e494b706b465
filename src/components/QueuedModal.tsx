import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';

/** Time for UIKit to remove an unanimated modal before the next one is presented. */
const DISMISSAL_DELAY_MS = 100;

const useModalQueue = create<{ entries: { modalId: string }[] }>(() => ({ entries: [] }));
const IsInsideModalContext = createContext(false);

function enqueueModal(modalId: string): () => void {
  // The screen's keyboard would cover the modal's buttons. An open modal keeps its own.
  if (useModalQueue.getState().entries.length === 0) Keyboard.dismiss();
  const entry = { modalId };
  useModalQueue.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return () => {
    setTimeout(() => {
      useModalQueue.setState(({ entries }) => ({
        entries: entries.filter((queued) => queued !== entry),
      }));
    }, DISMISSAL_DELAY_MS);
  };
}

interface QueuedModalProps {
  /** Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent full-screen modal, shown while it is mounted. iOS drops a modal that is presented
 * beside another one, so siblings wait in a queue. A modal inside another's content opens at once.
 */
export function QueuedModal({ onRequestClose, children }: QueuedModalProps) {
  const modalId = useId();
  const isNested = useContext(IsInsideModalContext);
  const isFirstInQueue = useModalQueue(({ entries }) => entries[0]?.modalId === modalId);

  useEffect(() => (isNested ? undefined : enqueueModal(modalId)), [isNested, modalId]);

  if (!isNested && !isFirstInQueue) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <IsInsideModalContext value>{children}</IsInsideModalContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
