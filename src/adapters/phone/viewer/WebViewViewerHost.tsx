import { useEffect, useState } from 'react';
import type { ViewerHostProps } from '../../../ports/ViewerHost';
import { installViewer } from './installViewer';
import { ViewerWebView } from './ViewerWebView';

const RETRY_DELAY_MS = 2000;

/** Keeps a viewer page running: installs it, and replaces its WebView when that fails or is killed. */
export function WebViewViewerHost({ onTerminate, ...webViewProps }: ViewerHostProps) {
  const [viewerUri, setViewerUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (hasFailed) {
      // Rejects the waiting commands, so that an import fails instead of waiting forever.
      onTerminate();
      const timer = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS);
      return () => clearTimeout(timer);
    }
    installViewer().then(setViewerUri, (error: unknown) => {
      console.error('Installing the viewer failed', error);
      setHasFailed(true);
    });
  }, [hasFailed, onTerminate]);

  // Android destroys the WebView with its activity, while the JavaScript runtime can live on.
  useEffect(() => onTerminate, [onTerminate]);

  if (viewerUri === null || hasFailed) return null;
  return (
    <ViewerWebView
      // Android cannot reuse a WebView whose process has gone.
      key={restartCount}
      {...webViewProps}
      viewerUri={viewerUri}
      onLoadError={() => setHasFailed(true)}
      onProcessGone={() => {
        onTerminate();
        setRestartCount((count) => count + 1);
      }}
    />
  );
}
