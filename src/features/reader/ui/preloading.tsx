import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { ReadingPosition } from '../../../storage/schemas/readingPosition';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import { PagePreloader } from '../PagePreloader';
import type { ReadingEnvironment } from '../viewSteps';
import { useReadingEnvironment } from './useReadingEnvironment';

/** Lets the Library appear before the PDF engine starts. */
const RECENT_SCORES_DELAY_MS = 250;
/** A slow file must not keep the Reader and its spinner from appearing. */
const MAX_NAVIGATION_DELAY_MS = 50;

const [PreloadContext, usePreloadContext] = createRequiredContext<{
  preloader: PagePreloader;
  environment: ReadingEnvironment;
}>('PreloadContext');

export function PreloadProvider({ children }: PropsWithChildren) {
  const { database, viewer, services } = useRuntime();
  const environment = useReadingEnvironment();
  const [preloader] = useState(
    () => new PagePreloader({ database, viewer, fileStore: services.fileStore }),
  );
  const value = useMemo(() => ({ preloader, environment }), [preloader, environment]);
  return <PreloadContext value={value}>{children}</PreloadContext>;
}

export function useRecentScorePreloading(isReaderClosed: boolean): void {
  const { preloader, environment } = usePreloadContext();
  useEffect(() => {
    if (!isReaderClosed) return;
    const timer = setTimeout(
      () => void preloader.preloadRecentScores(environment),
      RECENT_SCORES_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      preloader.cancelPreloading();
    };
  }, [preloader, environment, isReaderClosed]);
}

/** Opens a document in the Reader. A PDF's page starts first, to render while the Reader mounts. */
export function useOpenDocument() {
  const { preloader, environment } = usePreloadContext();
  const navigation = useAppNavigation();
  return async function openDocument(
    { id, type, needsPassword }: DocumentRecord,
    position?: ReadingPosition,
  ) {
    const target = { documentId: id, position };
    if (type === 'pdf' && !needsPassword) {
      const timeout = new Promise<void>((resolve) => setTimeout(resolve, MAX_NAVIGATION_DELAY_MS));
      await Promise.race([preloader.preloadPages([target], environment), timeout]);
    }
    navigation.navigate('Reader', target);
  };
}
