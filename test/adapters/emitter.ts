export function createEmitter<Arguments extends unknown[] = []>() {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe: (listener: (...values: Arguments) => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...values: Arguments) => [...listeners].forEach((listener) => listener(...values)),
  };
}
