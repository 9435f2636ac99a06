import { useEffect, useState } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { RecentPagePreloader } from '../RecentPagePreloader';
import { useReadingEnvironment } from './useReadingEnvironment';

/** Lets the Library appear before the PDF engine starts. */
const START_DELAY_MS = 250;

export function useRecentPagePreloading(isReaderClosed: boolean): void {
  const { database, viewer, services } = useRuntime();
  const environment = useReadingEnvironment();
  const [preloader] = useState(
    () => new RecentPagePreloader({ database, viewer, fileStore: services.fileStore }),
  );

  useEffect(() => {
    if (!isReaderClosed) return;
    const controller = new AbortController();
    const timer = setTimeout(
      () => void preloader.preloadPages(environment, controller.signal),
      START_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [preloader, environment, isReaderClosed]);
}
