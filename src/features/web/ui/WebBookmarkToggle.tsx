import { useState } from 'react';
import { createUuid } from '../../../core/uuid';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecords } from '../../../runtime/useRecords';
import { DISPLAY_SETTINGS } from '../../../storage/schemas/displaySettings';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { updateSettings } from '../../../storage/settings';
import { useStore } from '../../../ui/useStore';
import { BookmarkToggle } from '../../reader/ui/BookmarkToggle';
import { findWebDocument, saveWebDocument } from '../webDocuments';
import type { WebPageClient } from '../WebPageClient';

interface WebBookmarkToggleProps {
  client: WebPageClient;
  isReadingView: boolean;
}

/** Bookmarks the current position, and saves the page as a document first. Key it by the address. */
export function WebBookmarkToggle({ client, isReadingView }: WebBookmarkToggleProps) {
  const { database } = useRuntime();
  const { url, shownPage } = useStore(client.state);
  const scrollY = useStore(client.scrollY) ?? 0;
  const [newDocumentId] = useState(createUuid);
  const id = findWebDocument(useRecords(DOCUMENTS), url)?.id ?? newDocumentId;

  async function saveDocument(): Promise<void> {
    await saveWebDocument(database, { id, url, title: shownPage?.title ?? '' });
    await database.loadCollection(DISPLAY_SETTINGS, id);
    await updateSettings(database, DISPLAY_SETTINGS, { isReadingView }, id);
  }

  return (
    <BookmarkToggle
      documentId={id}
      position={{ kind: 'web', scrollY }}
      saveDocument={saveDocument}
    />
  );
}
