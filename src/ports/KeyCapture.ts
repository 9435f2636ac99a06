import type { ComponentType } from 'react';

export interface KeyCaptureProps {
  /** Receives each `KeyboardEvent.key`, without auto-repeat. */
  onKey: (key: string) => void;
}

/** Takes hardware key presses while it is mounted, and displays nothing. */
export type KeyCapture = ComponentType<KeyCaptureProps>;
