import type { CodegenTypes, EventSubscription } from 'react-native';
import { createEmitter } from '../../../src/core/emitter';

/** An event of a Turbo Module. `emit` stands for the native side. */
export function createNativeEvent<Value>(): CodegenTypes.EventEmitter<Value> & {
  emit: (value: Value) => void;
} {
  const { emit, subscribe } = createEmitter<Value>();
  const addListener = (listener: (value: Value) => unknown) =>
    ({ remove: subscribe(listener) }) as EventSubscription;
  return Object.assign(addListener, { emit });
}
