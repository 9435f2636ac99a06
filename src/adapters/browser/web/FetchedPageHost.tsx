import { useEffect, useEffectEvent, useState } from 'react';
import { frameMessageSchema, type FrameCommand } from '../../../../protocol/web/pageMessages';
import type { FetcherCredentials, WebPageHostCallbacks } from '../../../ports/WebPageHost';
import { BrowsingHistory } from './BrowsingHistory';
import { requestPage } from './requestPage';

interface FetchedPageHostProps extends WebPageHostCallbacks {
  credentials: FetcherCredentials;
}

export function FetchedPageHost(props: FetchedPageHostProps) {
  const { credentials, onConnect, onNavigationChange, onMessage } = props;
  const [frameWindow, setFrameWindow] = useState<Window | null>(null);
  const requestWithCredentials = useEffectEvent((url: string) => requestPage(credentials, url));

  useEffect(() => {
    if (!frameWindow) return;
    const postToFrame = (command: FrameCommand) =>
      frameWindow.postMessage(command, location.origin);
    const history = new BrowsingHistory({
      requestPage: (url) => requestWithCredentials(url),
      postToFrame,
      onNavigationChange,
    });
    const handleMessage = ({ source, data }: MessageEvent) => {
      const message = source === frameWindow ? frameMessageSchema.safeParse(data).data : undefined;
      if (!message) return;
      history.handleFrameMessage(message);
      onMessage(message);
    };
    window.addEventListener('message', handleMessage);
    onConnect({
      loadUrl: (url) => history.loadUrl(url),
      reloadPage: () => history.reloadPage(),
      stopLoading: () => history.stopLoading(),
      goBack: () => history.moveBy(-1),
      goForward: () => history.moveBy(1),
      postCommand: postToFrame,
      focus: () => postToFrame({ type: 'focus' }),
    });
    return () => {
      window.removeEventListener('message', handleMessage);
      onConnect(null);
    };
  }, [frameWindow, onConnect, onNavigationChange, onMessage]);

  return (
    <iframe
      title="Webpage"
      src="/webpage/index.html"
      onLoad={(event) => setFrameWindow(event.currentTarget.contentWindow)}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
