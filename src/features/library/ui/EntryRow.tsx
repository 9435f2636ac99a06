import Bookmark from 'lucide-react-native/icons/bookmark';
import Music from 'lucide-react-native/icons/music';
import { memo } from 'react';
import { Row } from '../../../ui/Stack';
import { describeEntry, type LibraryEntry } from '../libraryEntries';
import { DocumentButton } from './DocumentButton';
import { MenuButton } from './MenuButton';
import { SwipeToDelete } from './SwipeToDelete';
import { useEntryActions } from './useEntryActions';

const ENTRY_ICONS = { document: undefined, tune: Music, bookmark: Bookmark };

interface EntryRowProps {
  entry: LibraryEntry;
  thumbnailWidth: number;
}

export const EntryRow = memo(function EntryRow({ entry, thumbnailWidth }: EntryRowProps) {
  const actions = useEntryActions();
  const { document, kind } = entry;
  const { title, details } = describeEntry(entry);

  const renderContent = (isSwiped: boolean) => (
    <Row>
      <DocumentButton
        document={document}
        title={title}
        details={details}
        icon={ENTRY_ICONS[kind]}
        thumbnailWidth={thumbnailWidth}
        onPress={isSwiped ? undefined : () => actions.openEntry(entry)}
      />
      <MenuButton
        subject={title}
        onPress={isSwiped ? undefined : () => actions.showEntryMenu(entry)}
      />
    </Row>
  );

  if (kind !== 'document') return renderContent(false);
  return (
    <SwipeToDelete onDelete={() => actions.askToDelete(document)}>{renderContent}</SwipeToDelete>
  );
});
