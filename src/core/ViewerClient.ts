import { PendingRequests } from '../../protocol/pendingRequests';
import {
  commandSchemas,
  type CommandName,
  type CommandParams,
  type CommandResult,
} from '../../protocol/viewer/commands';
import {
  viewerMessageSchema,
  type ViewerEvent,
  type ViewerRequest,
} from '../../protocol/viewer/messages';
import { hasViewerErrorCode, ViewerError } from '../../protocol/viewer/ViewerError';
import type { ViewerHostCallbacks, ViewerTransport } from '../ports/ViewerHost';
import { createEmitter } from './emitter';
import { createStore } from './store';

/** The app's end of the viewer protocol. Commands sent before the handshake are queued. */
export class ViewerClient {
  private readonly pendingRequests = new PendingRequests();
  private readonly events = createEmitter<ViewerEvent>();
  private readonly restarts = createEmitter();
  private transport: ViewerTransport | null = null;
  private unsentRequests: ViewerRequest[] = [];
  private isReady = false;

  /** Becomes `true` with the first command. The host is not mounted before that. */
  readonly isRequired = createStore(false);
  readonly subscribeToEvents = this.events.subscribe;
  /** After a restart the viewer has no open document and shows nothing. */
  readonly subscribeToRestarts = this.restarts.subscribe;

  readonly hostCallbacks: ViewerHostCallbacks = {
    onConnect: (transport) => {
      this.transport = transport;
    },
    onMessage: (message) => this.handleMessage(message),
    onTerminate: () => this.handleTermination(),
  };

  /** Rejects with a `ViewerError`. */
  async sendCommand<Name extends CommandName>(
    name: Name,
    params: CommandParams<Name>,
  ): Promise<CommandResult<Name>> {
    const result = await this.pendingRequests.addRequest((requestId) => {
      this.unsentRequests.push({ requestId, name, params });
      this.isRequired.setState(true);
      this.flushRequests();
    });
    return commandSchemas[name].result.parse(result) as CommandResult<Name>;
  }

  /** Sends a command whose outcome does not matter to the caller. */
  postCommand<Name extends CommandName>(name: Name, params: CommandParams<Name>): void {
    this.sendCommand(name, params).catch((error: unknown) => {
      if (!hasViewerErrorCode(error, 'terminated'))
        console.warn(`Viewer command "${name}" failed`, error);
    });
  }

  focusViewer(): void {
    this.transport?.focus();
  }

  private flushRequests(): void {
    if (!this.isReady) return;
    for (const request of this.unsentRequests.splice(0)) this.transport?.postMessage(request);
  }

  private handleTermination(): void {
    this.isReady = false;
    this.unsentRequests = [];
    this.pendingRequests.rejectAllRequests(
      new ViewerError('terminated', 'The viewer page was terminated'),
    );
    this.restarts.emit();
  }

  private handleMessage(rawMessage: unknown): void {
    // Every frame in a WebView can reach the bridge, so invalid messages are dropped.
    const { data: message } = viewerMessageSchema.safeParse(rawMessage);
    if (!message) return;
    switch (message.type) {
      case 'ready':
        // A second handshake means that the page was reloaded without notice.
        if (this.isReady) this.handleTermination();
        this.isReady = true;
        this.flushRequests();
        break;
      case 'result':
        this.pendingRequests.resolveRequest(message.requestId, message.result);
        break;
      case 'error':
        this.pendingRequests.rejectRequest(
          message.requestId,
          new ViewerError(message.error.code, message.error.message),
        );
        break;
      case 'event':
        this.events.emit(message.event);
        break;
    }
  }
}

/** The part of the client that feature logic needs. */
export type ViewerCommands = Pick<ViewerClient, 'sendCommand'>;
