import { isRetryableError } from '../../../core/CloudError';
import { createEmitter } from '../../../core/emitter';
import { describeError, UserFacingError } from '../../../core/errors';
import { createStore, type Store } from '../../../core/store';
import { commitInBatches } from '../../../storage/commitInBatches';
import { CLOUD_TRANSFERS, type TransferRequest } from '../../../storage/schemas/cloud';
import type { CloudDependencies } from '../CloudDependencies';
import { executeTransfer } from './executeTransfer';
import { MAX_CONCURRENT_TRANSFERS } from './runConcurrently';

/** An import's password prompt waits for the Reader to close, and the Reader may await a download. */
const MAX_CONCURRENT_IMPORTS = MAX_CONCURRENT_TRANSFERS - 1;

export interface Transfer {
  request: TransferRequest;
  /** `waiting` is retried automatically. `refused` is retried only when the user asks. */
  status: 'queued' | 'running' | 'waiting' | 'refused';
  /** Why it is waiting or refused, for the user. */
  cause: string;
  progress: Store<number>;
  /** Aborted when the transfer is cancelled or replaced. */
  controller: AbortController;
}

function createTransfer(request: TransferRequest, refusal: string | null): Transfer {
  return {
    request,
    status: refusal === null ? 'queued' : 'refused',
    cause: refusal ?? '',
    progress: createStore(0),
    controller: new AbortController(),
  };
}

/** The unfinished transfers of one cloud library. They are stored, and resume after a restart. */
export class TransferQueue {
  /** By the file's SHA-256, in the order in which they start. */
  readonly transfers = createStore<ReadonlyMap<string, Transfer>>(new Map());
  private readonly completions = createEmitter<TransferRequest>();
  readonly subscribeToCompletions = this.completions.subscribe;

  private constructor(private readonly dependencies: CloudDependencies) {}

  static async start(dependencies: CloudDependencies): Promise<TransferQueue> {
    const queue = new TransferQueue(dependencies);
    const idPrefix = queue.getRecordId('');
    const collection = await dependencies.database.loadCollection(CLOUD_TRANSFERS, idPrefix);
    const records = collection.getRecords().filter(({ id }) => id.startsWith(idPrefix));
    queue.setTransfers(records.map(({ request, refusal }) => createTransfer(request, refusal)));
    return queue;
  }

  /** The requests go first, and each replaces another kind of transfer of the same file. */
  async enqueueTransfers(requests: TransferRequest[]): Promise<void> {
    const newRequests = requests.filter(({ sha256, kind }) => {
      const current = this.transfers.getState().get(sha256);
      return current?.status !== 'running' || current.request.kind !== kind;
    });
    await this.saveRequests(newRequests, null);
    const others = this.abortTransfers(newRequests.map(({ sha256 }) => sha256));
    this.setTransfers([...newRequests.map((request) => createTransfer(request, null)), ...others]);
  }

  /** Resolves when it is complete or cancelled. Rejects when an attempt fails, even if retried. */
  async runTransfer(request: TransferRequest): Promise<void> {
    await this.enqueueTransfers([request]);
    const signal = this.transfers.getState().get(request.sha256)?.controller.signal;
    if (!signal) return;
    return new Promise((resolve, reject) => {
      const unsubscribe = this.transfers.subscribe(() => {
        const transfer = this.transfers.getState().get(request.sha256);
        const isActive = transfer?.status === 'queued' || transfer?.status === 'running';
        if (isActive && !signal.aborted) return;
        unsubscribe();
        if (transfer && !signal.aborted) reject(new UserFacingError(transfer.cause));
        else resolve();
      });
    });
  }

  retryWaitingTransfers(): void {
    this.setTransfers(requeueWaitingTransfers(this.listTransfers()));
  }

  async cancelTransfers(hashes: string[]): Promise<void> {
    this.setTransfers(this.abortTransfers(hashes));
    await this.deleteRecords(hashes);
  }

  /** Aborts the running transfers. All stay stored, for the next connection to this library. */
  stop(): void {
    this.setTransfers(this.abortTransfers([...this.transfers.getState().keys()]));
  }

  listTransfers(): Transfer[] {
    return [...this.transfers.getState().values()];
  }

  /** Returns the other transfers. */
  private abortTransfers(hashes: string[]): Transfer[] {
    for (const sha256 of hashes) this.transfers.getState().get(sha256)?.controller.abort();
    return this.listTransfers().filter(({ controller }) => !controller.signal.aborted);
  }

  /** Publishes the list, and starts as many queued transfers as may run. */
  private setTransfers(transfers: Transfer[]): void {
    const started = selectStartableTransfers(transfers).map((transfer): Transfer => ({
      ...transfer,
      status: 'running',
      progress: createStore(0),
    }));
    this.transfers.setState(
      new Map([...transfers, ...started].map((transfer) => [transfer.request.sha256, transfer])),
    );
    for (const transfer of started) void this.attemptTransfer(transfer);
  }

  private async attemptTransfer(transfer: Transfer): Promise<void> {
    const { request, controller, progress } = transfer;
    const { signal } = controller;
    const [result] = await Promise.allSettled([
      executeTransfer(this.dependencies, request, { signal, onProgress: progress.setState }),
    ]);
    if (signal.aborted) return;

    // If a write below fails, the next launch repeats the transfer, which is harmless.
    const others = this.listTransfers().filter((other) => other !== transfer);
    if (result.status === 'fulfilled') {
      this.deleteRecords([request.sha256]).catch(() => undefined);
      this.completions.emit(request);
      this.setTransfers(requeueWaitingTransfers(others));
    } else if (isRetryableError(result.reason)) {
      // The queued ones would fail alike. This one goes last, in case only it fails every time.
      const cause = `${describeError(result.reason)} It will be tried again.`;
      const postpone = (queued: Transfer): Transfer => ({ ...queued, status: 'waiting', cause });
      this.setTransfers([
        ...others.map((other) => (other.status === 'queued' ? postpone(other) : other)),
        postpone(transfer),
      ]);
    } else {
      const cause = describeError(result.reason);
      this.saveRequests([request], cause).catch(() => undefined);
      this.setTransfers([...others, { ...transfer, status: 'refused', cause }]);
    }
  }

  private getRecordId(sha256: string): string {
    return `${this.dependencies.libraryId}/${sha256}`;
  }

  private saveRequests(requests: TransferRequest[], refusal: string | null): Promise<void> {
    return commitInBatches(this.dependencies.database, requests, (batch, request) => {
      batch.putRecord(CLOUD_TRANSFERS, { id: this.getRecordId(request.sha256), request, refusal });
    });
  }

  private deleteRecords(hashes: string[]): Promise<void> {
    return commitInBatches(this.dependencies.database, hashes, (batch, sha256) => {
      batch.deleteRecord(CLOUD_TRANSFERS, this.getRecordId(sha256));
    });
  }
}

function requeueWaitingTransfers(transfers: Transfer[]): Transfer[] {
  return transfers.map((transfer) =>
    transfer.status === 'waiting' ? { ...transfer, status: 'queued' } : transfer,
  );
}

function selectStartableTransfers(transfers: Transfer[]): Transfer[] {
  const isImport = ({ request }: Transfer) => request.kind === 'import';
  const active = transfers.filter(({ status }) => status === 'running');
  for (const transfer of transfers.filter(({ status }) => status === 'queued')) {
    if (active.length >= MAX_CONCURRENT_TRANSFERS) break;
    if (isImport(transfer) && active.filter(isImport).length >= MAX_CONCURRENT_IMPORTS) continue;
    active.push(transfer);
  }
  return active.filter(({ status }) => status === 'queued');
}
