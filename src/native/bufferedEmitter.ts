import type { Unsubscribe } from '../services/Unsubscribe';

export interface BufferedEmitter<T> {
  emit: (value: T) => void;
  subscribe: (handler: (value: T) => void) => Unsubscribe;
}

/** An emitter that holds values until it has a handler to deliver them to. */
export function createBufferedEmitter<T>(): BufferedEmitter<T> {
  const handlers = new Set<(value: T) => void>();
  const bufferedValues: T[] = [];

  return {
    emit(value) {
      if (handlers.size === 0) {
        bufferedValues.push(value);
      }
      [...handlers].forEach(handler => handler(value));
    },
    subscribe(handler) {
      handlers.add(handler);
      bufferedValues.splice(0).forEach(value => handler(value));
      return () => void handlers.delete(handler);
    },
  };
}
