import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

/** One of the built server's commands, in a process of its own. */
export class ServerProcess {
  /** Its standard output and standard error so far. */
  output = '';
  /** `null` if a signal ended it. */
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcessWithoutNullStreams;

  constructor(args: string[], env: NodeJS.ProcessEnv) {
    this.child = spawn(process.execPath, args, { env });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    this.exitCode = new Promise((resolve) => this.child.on('close', resolve));
  }

  /** Resolves to the server's base URL. */
  waitUntilListening(): Promise<string> {
    return new Promise((resolve, reject) => {
      const checkOutput = () => {
        const url = LISTENING_PATTERN.exec(this.output)?.[1];
        if (!url) return;
        this.child.stdout.off('data', checkOutput);
        resolve(url);
      };
      this.child.stdout.on('data', checkOutput);
      void this.exitCode.then(() => reject(new Error(`The server exited:\n${this.output}`)));
    });
  }

  /** Resolves to the exit code. */
  sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
