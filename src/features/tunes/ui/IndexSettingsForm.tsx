import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../core/formatting';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { useSizeClass } from '../../../ui/theme';
import { joinDetails } from '../../library/libraryEntries';
import type { ColumnRole } from '../indexImport/columnNames';
import type { IndexLayout } from '../indexImport/indexLayout';
import { SelectField } from './SelectField';
import type { IndexSettings } from './useIndexSettings';

const ROLE_FIELDS: { role: ColumnRole; label: string; isRequired?: boolean }[] = [
  { role: 'title', label: 'Title', isRequired: true },
  { role: 'firstPage', label: 'Page or range', isRequired: true },
  { role: 'lastPage', label: 'Last page' },
  { role: 'pageCount', label: 'Number of pages' },
  { role: 'book', label: 'Book name' },
];
const NO_COLUMN_OPTION = { value: undefined, label: 'None' };

interface IndexSettingsFormProps {
  columns: IndexLayout['columns'];
  settings: IndexSettings;
}

export function IndexSettingsForm({ columns, settings }: IndexSettingsFormProps) {
  const { mapping, books } = settings;
  // On a phone the five fields would push the preview off the screen.
  const [showsColumns, setShowsColumns] = useState(
    useSizeClass() !== 'compact' || settings.conversion.tunes.length === 0,
  );
  const columnOptions = columns.map(({ name, examples }, index) => ({
    value: index,
    label: name,
    description: joinDetails(...examples),
  }));
  const bookOptions = books.map(({ name, rowCount }) => ({
    value: name,
    label: name,
    description: formatCount(rowCount, 'row'),
  }));
  return (
    <Column gap="md">
      {showsColumns ? (
        <Row gap="md" wrap style={styles.fields}>
          {ROLE_FIELDS.map(({ role, label, isRequired }) => (
            <View key={role} style={styles.field}>
              <SelectField
                label={label}
                options={isRequired ? columnOptions : [NO_COLUMN_OPTION, ...columnOptions]}
                value={mapping[role]}
                onChange={(columnIndex) => settings.setMapping({ ...mapping, [role]: columnIndex })}
              />
            </View>
          ))}
        </Row>
      ) : (
        <Button label="Choose columns" onPress={() => setShowsColumns(true)} />
      )}
      {books.length > 1 && (
        <SelectField
          label="Book to import"
          options={bookOptions}
          value={settings.book}
          onChange={settings.setBook}
        />
      )}
      <TextField
        label="Page offset"
        hint="If page 1 of the index is page 9 of the PDF, enter 8."
        error={settings.isOffsetValid ? null : 'Enter a whole number, such as 8 or -2.'}
        // The numeric keypad of iOS has no minus sign.
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' })}
        selectTextOnFocus
        value={settings.offsetText}
        onChangeText={settings.setOffsetText}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 124 },
});
