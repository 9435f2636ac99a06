import { useEffect, useEffectEvent, useState } from 'react';
import { describeError } from '../../../core/errors';
import type { ReaderParams } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { Database } from '../../../storage/Database';
import { DISPLAY_SETTINGS } from '../../../storage/schemas/displaySettings';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { useDialogs, type DialogController } from '../../../ui/dialogs/DialogController';
import type { DocumentPool } from '../DocumentPool';
import { planDocument, planSetList, type ReadingPlan } from '../readingItem';
import { ReadingSession } from '../ReadingSession';
import type { ReadingEnvironment } from '../viewSteps';
import { askForPassword } from './askForPassword';

export function planReading(database: Database, params: ReaderParams): ReadingPlan | null {
  return 'setListId' in params
    ? planSetList(database, params.setListId, params.itemId, params.position)
    : planDocument(database, params.documentId, params.position);
}

/** Asks for every password first, so that no dialog can interrupt a set. */
async function startSession(
  session: ReadingSession,
  database: Database,
  dialogs: DialogController,
) {
  for (const documentId of new Set(session.plan.items.map((item) => item.documentId))) {
    const document = database.getCollection(DOCUMENTS).getRecord(documentId);
    if (document?.needsPassword && document.localPath)
      await askForPassword(dialogs, session.documents, document);
  }
  await session.refreshView();
}

/** Runs a session for `plan`, and keeps its view in line with the settings and the environment. */
export function useReadingSession(
  plan: ReadingPlan,
  documents: DocumentPool,
  environment: ReadingEnvironment,
): ReadingSession | null {
  const { database, viewer } = useRuntime();
  const dialogs = useDialogs();
  const [session, setSession] = useState<ReadingSession | null>(null);
  const getEnvironment = useEffectEvent(() => environment);
  const refreshView = useEffectEvent(() => void session?.refreshView());

  useEffect(() => {
    let hasReportedSaveError = false;
    const newSession = new ReadingSession(plan, {
      database,
      viewer,
      documents,
      getEnvironment: () => getEnvironment(),
      onSaveError(error) {
        // Once and briefly, because the message covers the music.
        if (!hasReportedSaveError)
          dialogs.showToast({ message: `Your place is not being saved. ${describeError(error)}` });
        hasReportedSaveError = true;
      },
    });
    const unsubscribeFromCommits = database.subscribeToCommits((writes) => {
      if (writes.some(({ definition }) => definition === DISPLAY_SETTINGS))
        void newSession.refreshView();
    });
    setSession(newSession);
    dialogs.isUninterruptible.setState(true);
    void startSession(newSession, database, dialogs);
    return () => {
      unsubscribeFromCommits();
      newSession.close();
      dialogs.isUninterruptible.setState(false);
    };
  }, [plan, database, viewer, documents, dialogs]);

  useEffect(() => refreshView(), [environment]);

  return session;
}
