import type { ReactNode, Ref } from 'react';
import type { PageInput } from '../../../../protocol/viewer/messages';
import type { WebSurface } from '../WebSurface';

interface WebDocumentPaneProps {
  url: string;
  /** In CSS pixels. Read once, when the page has loaded. */
  initialScrollY: number | 'end';
  isReadingView: boolean;
  /** While locked, links do nothing. */
  isLocked: boolean;
  onScroll: (scrollY: number) => void;
  onInput: (input: PageInput) => void;
  ref: Ref<WebSurface>;
}

/** A web document in the Reader, with its loading, offline and error states. Fills its parent. */
export const WebDocumentPane: (props: WebDocumentPaneProps) => ReactNode = () => null;
