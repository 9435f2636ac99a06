import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * Queues the files sent with "Open with" or "Share". `Linking` does not suffice: it misses Android's
 * share intents, gives no file name or size, and drops URLs that arrive while JavaScript starts.
 */
export interface Spec extends TurboModule {
  /** Empties the queue. Each entry is `{ uri, name, size }`. */
  takePendingFiles(): Promise<CodegenTypes.UnsafeObject[]>;
  /** Reports the queue's length when it grows, from the first `takePendingFiles` call on. */
  readonly onFilesPending: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IncomingFiles');
