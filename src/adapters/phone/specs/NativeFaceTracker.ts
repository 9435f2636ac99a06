import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Implemented by FaceTrackerModule.mm and FaceTrackerModule.kt. */
export interface Spec extends TurboModule {
  /** Resolves to whether camera access is granted. Shows the system's prompt only if `canPrompt`. */
  requestCameraAccess(canPrompt: boolean): Promise<boolean>;
  /** Restarts tracking if it is running. */
  startTracking(): void;
  stopTracking(): void;
  /** Skips frames within `intervalMs` of the last analysed one. Each start resets it to 0. */
  setMinFrameInterval(intervalMs: number): void;
  /** One event per analysed frame. face/nativeFrame.ts has its schema. */
  readonly onFrame: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  /** Reports a `CameraFailure`. */
  readonly onFailure: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FaceTracker');
