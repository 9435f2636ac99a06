import { z } from 'zod';
import { createTaskQueue } from '../../../protocol/taskQueue';
import { createStore } from '../../core/store';
import type { CloudCredentials, CloudServices } from '../../ports/CloudStore';
import type { DeviceDependencies } from './CloudDependencies';
import { startCloudSession, type CloudSession } from './cloudSession';
import { credentialsSchema } from './credentials';

/** The library's ID is saved too, so that the app starts without the network. */
const savedCredentialsSchema = credentialsSchema.extend({ libraryId: z.string() });
type SavedCredentials = z.infer<typeof savedCredentialsSchema>;

interface ConnectionState {
  /** `failed` means that the saved credentials could not be read. */
  status: 'loading' | 'ready' | 'failed';
  session: CloudSession | null;
  /** `null` unless the user has connected to a server. */
  credentials: CloudCredentials | null;
}

/** Owns the saved credentials, and the session that belongs to them. */
export class CloudConnector {
  readonly state = createStore<ConnectionState>({
    status: 'loading',
    session: null,
    credentials: null,
  });
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly services: Omit<CloudServices, 'deviceName'>,
    private readonly device: DeviceDependencies,
  ) {}

  /** Never rejects. */
  loadCredentials(): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        const json = await this.services.credentialStore.readSecret();
        await this.replaceSession(json ? savedCredentialsSchema.parse(JSON.parse(json)) : null);
      } catch {
        // The error is not logged, because a parser's message can quote the key.
        this.state.setState({ status: 'failed', session: null, credentials: null });
      }
    });
  }

  /** Replaces the current connection only if the server accepts `credentials`. */
  async connectToServer(credentials: CloudCredentials, signal?: AbortSignal): Promise<void> {
    const library = await this.services.createCloudStore(credentials).getLibrary({ signal });
    const savedCredentials = { ...credentials, libraryId: library.id };
    await this.enqueueTask(async () => {
      await this.services.credentialStore.writeSecret(JSON.stringify(savedCredentials));
      await this.replaceSession(savedCredentials);
    });
  }

  disconnectFromServer(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.services.credentialStore.deleteSecret();
      await this.replaceSession(null);
    });
  }

  stopSession(): Promise<void> {
    return this.enqueueTask(() => this.state.getState().session?.stop());
  }

  private async replaceSession(credentials: SavedCredentials | null): Promise<void> {
    this.state.getState().session?.stop();
    const connection = credentials
      ? { store: this.services.createCloudStore(credentials), libraryId: credentials.libraryId }
      : this.services.defaultCloudConnection;
    const session = connection ? await startCloudSession({ ...this.device, ...connection }) : null;
    this.state.setState({ status: 'ready', session, credentials });
  }
}
