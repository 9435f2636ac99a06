import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { SPACING, useColors, useIsNarrowWindow, useSizeClass } from '../../../ui/theme';
import { ToggleButton } from '../../../ui/ToggleButton';
import { useStore } from '../../../ui/useStore';
import { GestureSwitch } from '../../gestures/ui/GestureSwitch';
import type { WebPageClient } from '../WebPageClient';
import { AddressField } from './AddressField';
import { WebBookmarkToggle } from './WebBookmarkToggle';

interface WebToolbarProps {
  client: WebPageClient;
  isReadingView: boolean;
  onToggleReadingView: () => void;
  onClosePage: () => void;
}

export function WebToolbar({
  client,
  isReadingView,
  onToggleReadingView,
  onClosePage,
}: WebToolbarProps) {
  const { url, canGoBack, canGoForward, loadProgress, failure, shownPage } = useStore(client.state);
  const colors = useColors();
  const isCompact = useSizeClass() === 'compact';
  const isNarrow = useIsNarrowWindow();
  const hasPage = shownPage !== null && failure === null;
  // A clicked button must not keep the focus, or a pedal's Space would press it again.
  const focusPage = () => client.focus();

  const loadButton =
    shownPage && loadProgress < 1 ? (
      <IconButton icon={X} label="Stop" onPress={() => client.transport?.stopLoading()} />
    ) : (
      <IconButton icon={RotateCw} label="Reload" onPress={() => client.transport?.reloadPage()} />
    );
  const addressBar = (
    <Row gap="xs" style={styles.controls}>
      <IconButton icon={House} label="Saved webpages" onPress={onClosePage} />
      <Column fill>
        <AddressField
          url={url}
          trailing={<Row onPointerUp={focusPage}>{loadButton}</Row>}
          onSubmit={(nextUrl) => {
            client.loadUrl(nextUrl);
            focusPage();
          }}
        />
      </Column>
    </Row>
  );

  return (
    <Column gap="xs" style={[styles.toolbar, { borderColor: colors.divider }]}>
      {isCompact && addressBar}
      <Row style={styles.controls}>
        <Row onPointerUp={focusPage}>
          <IconButton
            icon={ArrowLeft}
            label="Back"
            disabled={!canGoBack}
            onPress={() => client.transport?.goBack()}
          />
          <IconButton
            icon={ArrowRight}
            label="Forward"
            disabled={!canGoForward}
            onPress={() => client.transport?.goForward()}
          />
        </Row>
        <Column fill>{!isCompact && addressBar}</Column>
        <Row gap="xs" onPointerUp={focusPage}>
          {hasPage ? (
            <WebBookmarkToggle key={url} client={client} isReadingView={isReadingView} />
          ) : (
            <IconButton
              role="switch"
              aria-checked={false}
              icon={BookmarkIcon}
              label="Bookmark"
              disabled
            />
          )}
          <ToggleButton
            showsLabel={!isNarrow}
            icon={Newspaper}
            label="Reading view"
            disabled={!hasPage}
            isOn={isReadingView}
            onPress={onToggleReadingView}
          />
          <GestureSwitch showsLabel={!isCompact} />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: SPACING.sm, borderBottomWidth: 1 },
  controls: { alignItems: 'flex-start' },
});
