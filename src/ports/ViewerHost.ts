import type { ComponentType } from 'react';
import type { ViewerRequest } from '../../protocol/viewer/messages';

export interface ViewerTransport {
  postMessage(request: ViewerRequest): void;
  /** Gives the viewer the keyboard focus, so that it receives pedal keys. */
  focus(): void;
}

export interface ViewerHostCallbacks {
  /** Receives the transport when the host mounts. */
  onConnect: (transport: ViewerTransport) => void;
  /** Receives each message from the viewer page, unvalidated. */
  onMessage: (message: unknown) => void;
  /** Called when the system has killed the viewer page. The host then loads it again. */
  onTerminate: () => void;
}

export interface ViewerHostProps extends ViewerHostCallbacks {
  /** `false` while the Reader is closed or covered. The viewer then still answers commands. */
  isInteractive: boolean;
}

/** Displays the viewer page: a WebView on phones and an iframe in browsers. */
export type ViewerHost = ComponentType<ViewerHostProps>;
