import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { PageInput } from '../../../../protocol/viewer/messages';
import type { ScrollTarget } from '../../../../protocol/web/pageMessages';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Column, Row } from '../../../ui/Stack';
import { SPACING, useColors } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import { formatAddress } from '../webAddress';
import { adoptPageTitle } from '../webDocuments';
import { WebPageClient } from '../WebPageClient';
import type { WebSurface } from '../WebSurface';
import { WebPageView } from './WebPageView';

interface WebDocumentPaneProps {
  url: string;
  /** Read once, when the page has loaded. */
  initialScrollY: ScrollTarget;
  isReadingView: boolean;
  /** While locked, links do nothing. */
  isLocked: boolean;
  /** Not called on other pages that links lead to. */
  onScroll: (scrollY: number) => void;
  onInput: (input: PageInput) => void;
  ref: Ref<WebSurface>;
}

/** A web document in the Reader, with its loading, offline and error states. Fills its parent. */
export function WebDocumentPane(props: WebDocumentPaneProps) {
  const { url, initialScrollY, onScroll, ref, ...viewProps } = props;
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const colors = useColors();
  const [client] = useState(() => new WebPageClient(url, initialScrollY));
  const state = useStore(client.state);
  useImperativeHandle(ref, () => client, [client]);

  const reportScroll = useEffectEvent(() => {
    const scrollY = client.scrollY.getState();
    if (scrollY !== null && client.isShowingFirstPage()) onScroll(scrollY);
  });
  useEffect(() => client.scrollY.subscribe(() => reportScroll()), [client]);

  const pageTitle = client.isShowingFirstPage() ? state.shownPage?.title : undefined;
  useEffect(() => {
    if (!pageTitle) return;
    dialogs.reportFailure('The title was not saved.', adoptPageTitle(database, url, pageTitle));
  }, [database, dialogs, url, pageTitle]);

  return (
    <Column fill>
      {state.canGoBack && (
        <Row style={[styles.linkBar, { borderColor: colors.divider }]}>
          <Button
            label="Back"
            variant="plain"
            icon={ArrowLeft}
            disabled={viewProps.isLocked}
            onPress={() => client.transport?.goBack()}
          />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
            {formatAddress(state.url)}
          </AppText>
        </Row>
      )}
      <WebPageView client={client} {...viewProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  linkBar: { borderBottomWidth: 1, paddingRight: SPACING.lg },
  address: { flex: 1 },
});
