import { createTaskQueue } from '../../../../protocol/taskQueue';
import { createStore } from '../../../core/store';
import type { ExternalFile } from '../../../ports/fileExchange';
import type { LibraryDependencies } from '../LibraryDependencies';
import { sweepStorage } from '../sweepStorage';
import { describeImportError } from './importErrors';
import { importFile, type ImportOutcome } from './importFile';
import type { PasswordCheck } from './readFileContent';

export type ImportResult = { fileName: string } & (
  ImportOutcome | { status: 'failed'; cause: string }
);

interface ImportProgress {
  fileName: string;
  /** Counts from 1 since the queue was last empty. */
  fileNumber: number;
  fileCount: number;
  /** The completed fraction of the current file. */
  fileFraction: number;
}

type FilePasswordPrompt = (fileName: string, tryPassword: PasswordCheck) => Promise<void>;

/** Imports files one at a time. A file that fails does not stop the others. */
export class ImportQueue {
  /** `null` while the queue is empty. */
  readonly progress = createStore<ImportProgress | null>(null);
  /** The results that the user has not dismissed, since the queue was last empty. */
  readonly results = createStore<readonly ImportResult[]>([]);

  private readonly enqueueTask = createTaskQueue();
  private abortController = new AbortController();
  private fileCount = 0;
  private finishedCount = 0;

  constructor(
    private readonly dependencies: LibraryDependencies,
    private readonly askForPassword: FilePasswordPrompt,
  ) {}

  /** Never rejects. Cancelled files have no result. */
  async importFiles(files: ExternalFile[]): Promise<ImportResult[]> {
    if (this.fileCount === 0 && files.length > 0) this.results.setState([]);
    this.fileCount += files.length;
    const { signal } = this.abortController;
    const tasks = files.map((file) => this.enqueueTask(() => this.processFile(file, signal)));
    return (await Promise.all(tasks)).filter((result) => result !== null);
  }

  /** Stops the current file and skips the queued ones. Finished imports are kept. */
  cancelImports(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  dismissResults(predicate: (result: ImportResult) => boolean): void {
    this.results.setState(this.results.getState().filter((result) => !predicate(result)));
  }

  /** Runs the sweep between imports. */
  enqueueSweep(launchTimeMs: number): Promise<void> {
    return this.enqueueTask(() => sweepStorage(this.dependencies, launchTimeMs));
  }

  private async processFile(file: ExternalFile, signal: AbortSignal): Promise<ImportResult | null> {
    const result = signal.aborted ? null : await this.attemptImport(file, signal);
    await file.release?.();
    if (result) this.results.setState([...this.results.getState(), result]);
    this.finishedCount += 1;
    if (this.finishedCount === this.fileCount) {
      this.fileCount = 0;
      this.finishedCount = 0;
      this.progress.setState(null);
    }
    return result;
  }

  private async attemptImport(
    file: ExternalFile,
    signal: AbortSignal,
  ): Promise<ImportResult | null> {
    const fileName = file.name;
    const reportProgress = (fileFraction: number) => {
      const { finishedCount, fileCount } = this;
      this.progress.setState({ fileName, fileNumber: finishedCount + 1, fileCount, fileFraction });
    };
    reportProgress(0);
    try {
      const outcome = await importFile(this.dependencies, file, {
        signal,
        onProgress: reportProgress,
        askForPassword: (tryPassword) => this.askForPassword(fileName, tryPassword),
      });
      return { fileName, ...outcome };
    } catch (error) {
      return signal.aborted
        ? null
        : { fileName, status: 'failed', cause: describeImportError(error) };
    }
  }
}
