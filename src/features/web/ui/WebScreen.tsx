import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useAppNavigation } from '../../../runtime/routes';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column } from '../../../ui/Stack';
import { SPACING, useScreenPadding } from '../../../ui/theme';
import { GestureSwitch } from '../../gestures/ui/GestureSwitch';
import { formatAddress } from '../webAddress';
import { WebPageClient } from '../WebPageClient';
import { AddressField } from './AddressField';
import { BackendRequiredCard } from './PageFailureCard';
import { useWebAccess } from './useWebAccess';
import { WebBrowser } from './WebBrowser';

const MAX_SAVED_PAGE_COUNT = 20;

function SavedPages() {
  const navigation = useAppNavigation();
  const savedPages = useRecords(DOCUMENTS)
    .flatMap(({ id, title, url, updatedAt }) => (url ? [{ id, title, url, updatedAt }] : []))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
    .slice(0, MAX_SAVED_PAGE_COUNT);
  if (savedPages.length === 0) {
    return (
      <EmptyState
        icon={Globe}
        title="Read any webpage hands-free"
        description="Enter the address of a recipe, a chord sheet or an article. With gestures on, a wink scrolls it."
      />
    );
  }
  return (
    <ScreenScrollView>
      <Column>
        <SectionHeader title="Saved webpages" />
        {savedPages.map(({ id, title, url }) => (
          <ListRow
            key={id}
            title={title}
            titleVariant="itemTitle"
            subtitle={formatAddress(url)}
            onPress={() => navigation.navigate('Reader', { documentId: id })}
          />
        ))}
      </Column>
    </ScreenScrollView>
  );
}

export function WebScreen() {
  const [client, setClient] = useState<WebPageClient | null>(null);
  const { isBackendMissing } = useWebAccess();
  const padding = useScreenPadding();
  if (client) return <WebBrowser client={client} />;

  return (
    <Screen title="Web" actions={<GestureSwitch />}>
      <Column style={{ paddingHorizontal: padding, paddingBottom: SPACING.sm }}>
        <AddressField url="" onSubmit={(url) => setClient(new WebPageClient(url))} />
      </Column>
      {isBackendMissing ? <BackendRequiredCard /> : <SavedPages />}
    </Screen>
  );
}
