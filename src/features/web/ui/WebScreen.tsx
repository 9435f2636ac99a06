import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { SPACING, useScreenPadding } from '../../../ui/theme';
import { GestureSwitch } from '../../gestures/ui/GestureSwitch';
import { sortNewestFirst } from '../../library/documentOrder';
import { createDocumentEntry } from '../../library/libraryEntries';
import { LibraryList } from '../../library/ui/LibraryList';
import { WebPageClient } from '../WebPageClient';
import { AddressField } from './AddressField';
import { BackendRequiredCard } from './PageFailureCard';
import { useWebAccess } from './useWebAccess';
import { WebBrowser } from './WebBrowser';

function SavedPages() {
  const savedPages = sortNewestFirst(useRecords(DOCUMENTS).filter(({ type }) => type === 'web'));

  if (savedPages.length === 0) {
    return (
      <EmptyState
        icon={Globe}
        title="Read any webpage hands-free"
        description="Enter the address of a recipe, a chord sheet or an article. With gestures on, a wink scrolls it, and the Reading view shows a recipe one step at a time."
      />
    );
  }
  const entries = savedPages.map(createDocumentEntry);
  return <LibraryList sections={[{ title: 'Saved webpages', layout: 'rows', entries }]} />;
}

export function WebScreen() {
  const [client, setClient] = useState<WebPageClient | null>(null);
  const { isBackendMissing } = useWebAccess();
  const padding = useScreenPadding();
  if (client) return <WebBrowser client={client} onClose={() => setClient(null)} />;

  return (
    <Screen title="Web" actions={<GestureSwitch showsLabel />}>
      <Column style={{ paddingHorizontal: padding, paddingBottom: SPACING.sm }}>
        <AddressField url="" onSubmit={(url) => setClient(new WebPageClient(url))} />
      </Column>
      {isBackendMissing ? <BackendRequiredCard /> : <SavedPages />}
    </Screen>
  );
}
