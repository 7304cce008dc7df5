export function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener: (payload: Payload) => void): (() => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (payload: Payload): void => listeners.forEach((listener) => listener(payload)),
  };
}
