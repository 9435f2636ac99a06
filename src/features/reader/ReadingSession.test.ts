import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Direction } from '../../../protocol/viewer/views';
import { FakeViewerPage } from '../../../test/support/FakeViewerPage';
import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { Database } from '../../storage/Database';
import { DISPLAY_SETTINGS, type DisplaySettings } from '../../storage/schemas/displaySettings';
import { createDocumentFields, DOCUMENTS } from '../../storage/schemas/document';
import { SET_LIST_ITEMS, SET_LIST_PROGRESS } from '../../storage/schemas/setList';
import { updateSettings } from '../../storage/settings';
import { DocumentPool } from './DocumentPool';
import { createStep } from './playingOrder';
import { planDocument, planSetList, type ReadingPlan } from './readingItem';
import { ReadingSession } from './ReadingSession';

const VANISHED_FILE_ID = 'f';
const DAL_SEGNO = { playingOrders: [[0, 1, 0, 1, 2, 3, 1, 4].map(createStep)] };

let store: MemoryKeyValueStore;
let database: Database;
let viewer: FakeViewerPage;
let documents: DocumentPool;
let isLandscape: boolean;
let onSaveError: jest.Mock;

beforeEach(async () => {
  store = new MemoryKeyValueStore();
  database = await Database.open(store);
  viewer = new FakeViewerPage();
  documents = new DocumentPool(database, viewer.client, {
    getFileHandle: (path) => Promise.resolve(path),
    getFileSize: (path) => Promise.resolve(path === VANISHED_FILE_ID ? null : 1),
  });
  isLandscape = true;
  onSaveError = jest.fn();
  await database.commitBatch((batch) => {
    for (const id of 'abcdef') {
      batch.putRecord(
        DOCUMENTS,
        createDocumentFields({ id, title: id, type: 'pdf', localPath: id, pageCount: 5 }),
      );
    }
    batch.putRecord(
      DOCUMENTS,
      createDocumentFields({
        id: 'web',
        title: 'Chords',
        type: 'web',
        url: 'https://example.com/',
      }),
    );
  });
});

async function startSession(plan: ReadingPlan | null): Promise<ReadingSession> {
  if (!plan) throw new Error('plan is null');
  const session = new ReadingSession(plan, {
    database,
    viewer: viewer.client,
    documents,
    getEnvironment: () => ({
      isLandscape,
      isDarkMode: false,
      scrollStepPct: null,
      isRecordingOrder: false,
    }),
    onSaveError,
  });
  await session.refreshView();
  await flushPromises();
  return session;
}

async function readDocument(settings: Partial<DisplaySettings> = {}): Promise<ReadingSession> {
  await updateSettings(database, DISPLAY_SETTINGS, settings, 'a');
  return startSession(planDocument(database, 'a'));
}

/** Each item is a document ID with its first and last page number. */
async function playSet(...items: [string, number, number][]): Promise<ReadingSession> {
  await database.commitBatch((batch) => {
    items.forEach(([documentId, firstPage, lastPage], position) => {
      const pages = { startPage: firstPage - 1, endPage: lastPage - 1 };
      batch.putRecord(SET_LIST_ITEMS, {
        id: `item${position}`,
        setListId: 'set',
        documentId,
        position,
        title: null,
        ...pages,
      });
    });
  });
  return startSession(planSetList(database, 'set'));
}

/** Turns until nothing moves. Returns what each turn showed, separated by spaces. */
async function turnToEnd(session: ReadingSession, direction: Direction): Promise<string> {
  const shown: (string | null)[] = [];
  for (;;) {
    const previousState = session.state.getState();
    await session.turnPage(direction);
    const state = session.state.getState();
    if (state === previousState) return shown.join(' ');
    shown.push(state.content.kind === 'view' ? viewer.displayedView : state.content.kind);
  }
}

async function turnForward(session: ReadingSession, turnCount: number): Promise<void> {
  await Promise.all(Array.from({ length: turnCount }, () => session.turnPage('forward')));
  await flushPromises();
}

describe('a document', () => {
  test.each<[string, Partial<DisplaySettings>, string]>([
    ['single pages', {}, 'a:2 a:3 a:4 a:5'],
    ['half turns', { layout: 'halves' }, 'a:2/1 a:2 a:3/2 a:3 a:4/3 a:4 a:5/4 a:5'],
    ['spreads by two', { layout: 'spread', spreadStep: 2 }, 'a:3|4 a:5'],
    ['spreads by one', { layout: 'spread', spreadStep: 1 }, 'a:2|3 a:3|4 a:4|5'],
    ['a playing order', DAL_SEGNO, 'a:2 a:1 a:2 a:3 a:4 a:2 a:5'],
    ['a playing order in spreads', { ...DAL_SEGNO, layout: 'spread' }, 'a:1|2 a:3|4 a:2|5'],
  ])('plays forward as %s', async (_name, settings, expectedViews) => {
    expect(await turnToEnd(await readDocument(settings), 'forward')).toBe(expectedViews);
  });

  test('retraces its playing order on Back', async () => {
    const session = await readDocument(DAL_SEGNO);
    await turnToEnd(session, 'forward');
    expect(await turnToEnd(session, 'back')).toBe('a:2 a:4 a:3 a:2 a:1 a:2 a:1');
  });

  test('shows single pages instead of spreads on an upright screen', async () => {
    isLandscape = false;
    await readDocument({ layout: 'spread' });
    expect(viewer.displayedView).toBe('a:1');
  });

  test('reports a turn at its first page as not moved', async () => {
    const session = await readDocument();
    const onTurn = jest.fn();
    session.subscribeToTurns(onTurn);
    await session.turnPage('back');
    expect(onTurn.mock.calls).toEqual([[{ direction: 'back', didMove: false }]]);
  });

  test('prepares the target of a jump first', async () => {
    await turnForward(await readDocument(DAL_SEGNO), 5);
    expect(viewer.preparedViews).toEqual(['a:2', 'a:3', 'a:5']);
  });

  test('reopens on the same pass of a repeat', async () => {
    const firstSession = await readDocument(DAL_SEGNO);
    await turnForward(firstSession, 3);
    firstSession.close();
    expect(await turnToEnd(await readDocument(), 'forward')).toBe('a:3 a:4 a:2 a:5');
  });

  test('counts as opened once per session', async () => {
    await turnForward(await readDocument(), 3);
    expect(database.getCollection(DOCUMENTS).getRecord('a')).toMatchObject({
      openCount: 1,
      lastPage: 3,
    });
  });

  test('whose file vanishes while it is open is diagnosed by the next session', async () => {
    const session = await startSession(planDocument(database, VANISHED_FILE_ID));
    viewer.damagedNames.add(VANISHED_FILE_ID).add(`${VANISHED_FILE_ID}:2`);
    await turnForward(session, 1);
    session.close();
    const nextSession = await startSession(planDocument(database, VANISHED_FILE_ID));
    expect(nextSession.state.getState().content).toEqual({
      kind: 'failure',
      failure: 'notOnDevice',
    });
  });

  test('whose file has vanished is no longer recorded as being on the device', async () => {
    viewer.damagedNames.add(VANISHED_FILE_ID);
    await startSession(planDocument(database, VANISHED_FILE_ID));
    expect(database.getCollection(DOCUMENTS).getRecord(VANISHED_FILE_ID)?.localPath).toBeNull();
  });

  test('can be read past a damaged page', async () => {
    viewer.damagedNames.add('a:3');
    expect(await turnToEnd(await readDocument(), 'forward')).toBe('a:2 failure a:4 a:5');
  });
});

describe('storage', () => {
  test('that never answers does not delay a turn', async () => {
    const session = await readDocument();
    store.beforeWrite = () => new Promise(() => undefined);
    await turnForward(session, 2);
    expect(viewer.displayedView).toBe('a:3');
  });

  test('that fails is reported', async () => {
    const session = await readDocument();
    store.beforeWrite = () => Promise.reject(new Error('ENOSPC'));
    await turnForward(session, 1);
    expect(onSaveError).toHaveBeenCalledTimes(1);
  });
});

describe('a killed viewer', () => {
  test('returns to the same page', async () => {
    await turnForward(await readDocument(), 2);
    viewer.restart();
    await flushPromises();
    expect(viewer.displayedView).toBe('a:3');
  });

  test('neither loses nor doubles the turn that was in progress', async () => {
    const session = await readDocument();
    const turn = session.turnPage('forward');
    await Promise.resolve();
    viewer.restart();
    await turn;
    await flushPromises();
    expect(viewer.displayedView).toBe('a:2');
  });
});

describe('a set list', () => {
  const getProgress = () => database.getCollection(SET_LIST_PROGRESS).getRecord('set');

  test('plays each item from its start page to its end page', async () => {
    const session = await playSet(['a', 2, 3], ['b', 5, 5], ['a', 1, 2]);
    expect(await turnToEnd(session, 'forward')).toBe('a:3 b:5 a:1 a:2');
  });

  test("goes back to the previous item's end page", async () => {
    const session = await playSet(['a', 2, 3], ['b', 4, 4]);
    await turnToEnd(session, 'forward');
    expect(await turnToEnd(session, 'back')).toBe('a:3 a:2');
  });

  test("prepares the next item's first page before the turn", async () => {
    await playSet(['a', 1, 1], ['b', 4, 4]);
    expect(viewer.preparedViews).toEqual(['b:4']);
  });

  test('shows an item that cannot be opened as a card to turn past', async () => {
    viewer.damagedNames.add('b');
    const session = await playSet(['a', 1, 1], ['b', 1, 5], ['c', 1, 1]);
    expect(await turnToEnd(session, 'forward')).toBe('failure c:1');
  });

  test('leaves a webpage only at its bottom', async () => {
    const session = await playSet(['web', 1, 1], ['a', 1, 2]);
    const { content } = session.state.getState();
    const turnPage = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
    if (content.kind === 'web') content.setSurface({ turnPage, focus: jest.fn() });
    await turnForward(session, 2);
    expect(viewer.displayedView).toBe('a:1');
  });

  test('keeps only the nearby documents open', async () => {
    const session = await playSet(
      ['a', 1, 1],
      ['b', 1, 1],
      ['c', 1, 1],
      ['d', 1, 1],
      ['e', 1, 1],
      ['f', 1, 1],
    );
    await turnForward(session, 2);
    expect([...viewer.openDocumentIds]).toEqual(['b', 'c', 'd', 'e']);
  });

  test('resumes where it was interrupted', async () => {
    const session = await playSet(['a', 1, 1], ['b', 1, 3]);
    await turnForward(session, 2);
    session.close();
    await startSession(
      planSetList(database, 'set', getProgress()?.itemId, getProgress()?.position),
    );
    expect(viewer.preparedViews).toEqual(['b:3', 'b:1']);
  });

  test('has nothing to resume once it has been played to its end', async () => {
    const session = await playSet(['a', 1, 1], ['b', 1, 1]);
    await turnForward(session, 1);
    session.close();
    await flushPromises();
    expect(getProgress()).toBeUndefined();
  });
});
