import { useEffect, useState, type PropsWithChildren } from 'react';
import { createEmitter } from '../../../core/emitter';
import { useRuntime, type Runtime } from '../../../runtime/RuntimeContext';
import { useDialogs, type DialogController } from '../../../ui/dialogs/DialogController';
import { ImportQueue } from '../import/ImportQueue';
import { LibrarySearch } from '../LibrarySearch';
import { ThumbnailCache } from '../ThumbnailCache';
import { LibraryContext, type Library } from './LibraryContext';
import { promptForPassword } from './promptForPassword';

function createLibrary(
  { services, database, viewer }: Runtime,
  dialogs: DialogController,
): Library {
  const { fileStore, cacheStore } = services;
  const dependencies = { database, viewer, fileStore, cacheStore };
  return {
    importQueue: new ImportQueue(dependencies, (fileName, tryPassword) =>
      dialogs
        .waitUntilInterruptible()
        .then(() => promptForPassword(dialogs, fileName, tryPassword)),
    ),
    incomingResults: createEmitter(),
    search: new LibrarySearch(database),
    thumbnails: new ThumbnailCache(dependencies),
  };
}

/** Sits outside the navigator, so imports continue and files arrive on any screen. */
export function LibraryProvider({ children }: PropsWithChildren) {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const [library] = useState(() => createLibrary(runtime, dialogs));
  // Taken during the first render, before any effect can create a temporary file.
  const [launchTimeMs] = useState(Date.now);

  useEffect(() => {
    library.importQueue.enqueueSweep(launchTimeMs).catch((error: unknown) => {
      console.warn('The storage sweep failed and will run again at the next launch', error);
    });
  }, [library, launchTimeMs]);

  useEffect(() => {
    return runtime.services.incomingFiles.subscribe((files) => {
      void library.importQueue.importFiles(files).then(library.incomingResults.emit);
    });
  }, [library, runtime]);

  return <LibraryContext value={library}>{children}</LibraryContext>;
}
