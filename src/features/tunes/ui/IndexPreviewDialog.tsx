import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { formatCount } from '../../../core/formatting';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { Tune } from '../../../storage/schemas/tuneList';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Sheet, SHEET_PADDING } from '../../../ui/dialogs/Sheet';
import { ListRow } from '../../../ui/ListRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column } from '../../../ui/Stack';
import { SwitchRow } from '../../../ui/SwitchRow';
import { SPACING } from '../../../ui/theme';
import { joinDetails } from '../../library/libraryEntries';
import { useActionContext } from '../../library/ui/ActionContext';
import type { IndexLayout } from '../indexImport/indexLayout';
import type { RejectedRow } from '../indexImport/indexTunes';
import { changeTunes } from '../tuneLists';
import { IndexSettingsForm } from './IndexSettingsForm';
import { askForTunePage } from './TunePageDialog';
import { TuneRow } from './TuneRow';
import { useIndexSettings } from './useIndexSettings';

interface IndexPreviewDialogProps {
  fileName: string;
  layout: IndexLayout;
  document: DocumentRecord;
  existingTunes: readonly Tune[];
  onClose: () => void;
}

/** Shows how an index file was read, and imports its tunes when the user agrees. */
export function IndexPreviewDialog(props: IndexPreviewDialogProps) {
  const { fileName, layout, document, existingTunes, onClose } = props;
  const context = useActionContext();
  const { database, dialogs } = context;
  const settings = useIndexSettings(layout, document);
  const { tunes, rejectedRows, otherBookRowCount } = settings.conversion;
  const [showsRejectedRows, setShowsRejectedRows] = useState(tunes.length === 0);
  const [replacesExisting, setReplacesExisting] = useState(false);
  const [isCheckingPage, setIsCheckingPage] = useState(false);
  const readablePath = document.needsPassword ? null : document.localPath;

  async function checkTunePage(tune: Tune) {
    if (readablePath === null || isCheckingPage) return;
    setIsCheckingPage(true);
    const pageIndex = await askForTunePage(context, readablePath, tune).finally(() =>
      setIsCheckingPage(false),
    );
    if (pageIndex !== undefined) settings.shiftOffset(pageIndex - tune.startPage);
  }

  function renderPreviewRow({ item }: { item: Tune | RejectedRow }) {
    if ('reason' in item) {
      return (
        <ListRow
          title={`Row ${item.rowNumber}: ${joinDetails(...item.cells)}`}
          subtitle={item.reason}
        />
      );
    }
    const showPage = () =>
      dialogs.reportFailure('The page could not be shown.', checkTunePage(item));
    return <TuneRow tune={item} onPress={readablePath === null ? undefined : showPage} />;
  }

  function importTunes() {
    const changes = { removed: replacesExisting ? existingTunes : [], added: tunes };
    dialogs.reportFailure(
      'The tunes were not imported.',
      changeTunes(database, document.id, changes).then(onClose),
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <IndexSettingsForm columns={layout.columns} settings={settings} />
      {existingTunes.length > 0 && (
        <SwitchRow
          label={`Replace the ${formatCount(existingTunes.length, 'tune')} already listed`}
          isOn={replacesExisting}
          onChange={setReplacesExisting}
        />
      )}
      <SegmentedControl
        label="Preview"
        options={[
          { value: false, label: formatCount(tunes.length, 'tune') },
          { value: true, label: formatCount(rejectedRows.length, 'unusable row') },
        ]}
        value={showsRejectedRows}
        onChange={setShowsRejectedRows}
      />
      {readablePath !== null && !showsRejectedRows && (
        <AppText variant="caption" color="textMuted">
          Tap a tune to see its page and correct the offset.
        </AppText>
      )}
      {otherBookRowCount > 0 && (
        <AppText variant="caption" color="textMuted">
          Left out: {formatCount(otherBookRowCount, 'row')} for other books.
        </AppText>
      )}
    </Column>
  );
  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button
        label={`Import ${formatCount(tunes.length, 'tune')}`}
        variant="primary"
        disabled={tunes.length === 0 || !settings.isOffsetValid}
        onPress={importTunes}
      />
    </>
  );
  return (
    <Sheet title={fileName} onClose={onClose} footer={footer} maxWidth={780} hasOwnScrolling>
      <FlatList<Tune | RejectedRow>
        data={showsRejectedRows ? rejectedRows : tunes}
        renderItem={renderPreviewRow}
        ListHeaderComponent={header}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A constant height, which shrinks to fit, keeps the form in place while the preview changes.
  list: { height: 760 },
  content: { paddingHorizontal: SHEET_PADDING },
  header: { paddingBottom: SPACING.md },
});
