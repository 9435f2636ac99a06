import { setImmediate as flushPromises } from 'node:timers/promises';
import { RenderQueue } from './RenderQueue';

let startedKeys: string[];
let queue: RenderQueue<{ dispose: () => void }>;

beforeEach(() => {
  startedKeys = [];
  queue = new RenderQueue();
});

/** A job that finishes at once, unless `run` says otherwise. */
function createJob(
  key: string,
  run: (signal: AbortSignal) => Promise<void> = () => Promise.resolve(),
) {
  const result = { dispose: jest.fn() };
  const render = (signal: AbortSignal) => {
    startedKeys.push(key);
    return run(signal).then(() => result);
  };
  return { key, result, render };
}

function runUntilAborted(signal: AbortSignal): Promise<void> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

test('prepared jobs run in order', async () => {
  queue.prepareJobs([createJob('next'), createJob('previous')]);
  await flushPromises();
  expect(startedKeys).toEqual(['next', 'previous']);
});

test('a prepared result is not rendered again when it is requested', async () => {
  const job = createJob('next');
  queue.prepareJobs([job]);
  await flushPromises();
  expect(await queue.requestResult(job)).toBe(job.result);
  expect(startedKeys).toEqual(['next']);
});

test('a request interrupts a prepared job, which then runs again', async () => {
  queue.prepareJobs([createJob('slow', runUntilAborted)]);
  await queue.requestResult(createJob('jump'));
  expect(startedKeys).toEqual(['slow', 'jump', 'slow']);
});

test('only the displayed and the prepared results are kept', async () => {
  const [old, previous, displayed] = [
    createJob('old'),
    createJob('previous'),
    createJob('displayed'),
  ];
  for (const job of [old, previous, displayed]) await queue.requestResult(job);

  queue.prepareJobs([previous]);

  expect(old.result.dispose).toHaveBeenCalledTimes(1);
  expect(previous.result.dispose).not.toHaveBeenCalled();
  expect(displayed.result.dispose).not.toHaveBeenCalled();
});

test('a failing prepared job neither repeats nor blocks the others', async () => {
  queue.prepareJobs([
    createJob('damaged', () => Promise.reject(new Error('damaged'))),
    createJob('intact'),
  ]);
  await flushPromises();
  expect(startedKeys).toEqual(['damaged', 'intact']);
});

test('a failing requested job rejects its request', async () => {
  const job = createJob('damaged', () => Promise.reject(new Error('damaged')));
  await expect(queue.requestResult(job)).rejects.toThrow('damaged');
});
