import { StyleSheet, View } from 'react-native';
import type { PageInput } from '../../../../protocol/viewer/messages';
import { LoadingState } from '../../../ui/Progress';
import { useColors } from '../../../ui/theme';
import { TurnSurface } from '../../../ui/TurnSurface';
import { WebDocumentPane } from '../../web/ui/WebDocumentPane';
import type { ReadingSession } from '../ReadingSession';
import type { ReadingState } from '../readingState';
import { FailureCard } from './FailureCard';
import { useDisplaySettings } from './useDisplaySettings';
import { useHasElapsed } from './useHasElapsed';

/** Most pages appear sooner, and a spinner before them would only flash. */
const SPINNER_DELAY_MS = 600;

interface ReaderContentProps {
  session: ReadingSession;
  state: ReadingState;
  isLocked: boolean;
  onInput: (input: PageInput) => void;
}

/** Covers the viewer whenever the current content is not one of its views. */
export function ReaderContent({
  session,
  state: { item, content },
  isLocked,
  onInput,
}: ReaderContentProps) {
  const colors = useColors();
  const [{ isReadingView }] = useDisplaySettings(item.documentId);
  const isOpeningSlow = useHasElapsed(SPINNER_DELAY_MS);
  if (content.kind === 'view' || (content.kind === 'loading' && !isOpeningSlow)) return null;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {content.kind !== 'web' && (
        <TurnSurface onInput={onInput} style={StyleSheet.absoluteFill}>
          {content.kind === 'failure' ? (
            <FailureCard key={item.id} session={session} failure={content.failure} />
          ) : (
            <LoadingState label={`Opening ${item.title}`} />
          )}
        </TurnSurface>
      )}
      {content.kind === 'web' && (
        <WebDocumentPane
          key={content.visitId}
          ref={content.setSurface}
          url={content.url}
          initialScrollY={content.initialScrollY}
          isReadingView={isReadingView}
          isLocked={isLocked}
          onScroll={(scrollY) => {
            // The pane outlives a turn to the next item by one render.
            if (session.state.getState().content === content)
              session.updatePosition({ kind: 'web', scrollY });
          }}
          onInput={onInput}
        />
      )}
    </View>
  );
}
