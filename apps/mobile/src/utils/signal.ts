export type Unsubscribe = () => void;

export interface Signal {
  subscribe: (listener: () => void) => Unsubscribe;
  emit: () => void;
}

/** An event that carries nothing. */
export function createSignal(): Signal {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: () => [...listeners].forEach((listener) => listener()),
  };
}
