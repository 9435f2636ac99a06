import Bookmark from 'lucide-react-native/icons/bookmark';
import Music from 'lucide-react-native/icons/music';
import { memo } from 'react';
import { MenuButton } from '../../../ui/MenuButton';
import { Row } from '../../../ui/Stack';
import { describeEntry, type LibraryEntry } from '../libraryEntries';
import { DocumentButton } from './DocumentButton';
import { SwipeToDelete } from './SwipeToDelete';
import { useEntryActions } from './useEntryActions';

const ENTRY_ICONS = { document: undefined, tune: Music, bookmark: Bookmark };

/** The entry is spread into the props, so that `memo` compares its records. */
type EntryRowProps = LibraryEntry & { thumbnailWidth?: number; ignoresPresses?: boolean };

export const EntryRow = memo(function EntryRow({
  thumbnailWidth,
  ignoresPresses,
  ...entry
}: EntryRowProps) {
  const { openEntry, showEntryMenu } = useEntryActions();
  const { title, details } = describeEntry(entry);
  return (
    <Row>
      <DocumentButton
        document={entry.document}
        title={title}
        details={details}
        icon={ENTRY_ICONS[entry.kind]}
        thumbnailWidth={thumbnailWidth}
        onPress={ignoresPresses ? undefined : () => openEntry(entry)}
      />
      <MenuButton
        subject={title}
        onPress={ignoresPresses ? undefined : () => showEntryMenu(entry)}
      />
    </Row>
  );
});

/** An `EntryRow` that, for a document, reveals Delete on a swipe. */
export const SwipeableEntryRow = memo(function SwipeableEntryRow(props: EntryRowProps) {
  const { askToDelete } = useEntryActions();
  const { kind, document } = props;
  if (kind !== 'document') return <EntryRow {...props} />;
  return (
    <SwipeToDelete key={document.id} onDelete={() => askToDelete(document)}>
      {(isSwiped) => <EntryRow {...props} ignoresPresses={isSwiped} />}
    </SwipeToDelete>
  );
});
