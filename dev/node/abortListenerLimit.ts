import { setMaxListeners } from 'node:events';

/** Every request in flight listens to one abort signal, and Node warns from 10 listeners on. */
export function raiseAbortListenerLimit(): void {
  setMaxListeners(1000);
}
