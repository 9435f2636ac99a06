import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../core/errors';
import type { Tune } from '../../../storage/schemas/tuneList';
import { Button } from '../../../ui/Button';
import type { DialogController } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { createPageRangeFormSchema, type DefaultEndPage } from '../pageRange';

interface PageRangeOptions {
  title: string;
  pageCount: number;
  defaultEndPage: DefaultEndPage;
  initialValue?: Tune;
  /** If it rejects, the error is shown and the input is kept. */
  onSubmit: (value: Tune) => Promise<void>;
}

const LAST_PAGE_HINTS: Record<DefaultEndPage, string> = {
  firstPage: 'Empty for a single page',
  documentEnd: 'Empty plays to the end',
};

/** Asks for the title and the pages of a tune or a set item. */
export function askForPageRange(dialogs: DialogController, options: PageRangeOptions): void {
  void dialogs.showDialog({
    label: options.title,
    hasInput: true,
    render: (close) => <PageRangeDialog {...options} onClose={close} />,
  });
}

function PageRangeDialog(props: PageRangeOptions & { onClose: () => void }) {
  const { title, pageCount, defaultEndPage, initialValue, onSubmit, onClose } = props;
  const [fields, setFields] = useState({
    title: initialValue?.title ?? '',
    firstPage: initialValue ? String(initialValue.startPage + 1) : '',
    lastPage: initialValue ? String(initialValue.endPage + 1) : '',
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const result = createPageRangeFormSchema(pageCount, defaultEndPage).safeParse(fields);

  function submitForm() {
    setHasSubmitted(true);
    if (!result.success) return;
    onSubmit(result.data).then(onClose, (error: unknown) => setSaveError(describeError(error)));
  }

  function getFieldProps(name: keyof typeof fields) {
    const issue = result.error?.issues.find(({ path }) => path[0] === name);
    return {
      value: fields[name],
      error: hasSubmitted ? issue?.message : null,
      onChangeText: (text: string) => setFields({ ...fields, [name]: text }),
      submitBehavior: 'submit' as const,
      onSubmitEditing: submitForm,
    };
  }

  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label="Save" variant="primary" onPress={submitForm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <TextField label="Title" autoFocus {...getFieldProps('title')} />
      <Row gap="md" style={styles.pages}>
        <Column fill>
          <TextField
            label="First page"
            inputMode="numeric"
            hint={`From 1 to ${pageCount}`}
            {...getFieldProps('firstPage')}
          />
        </Column>
        <Column fill>
          <TextField
            label="Last page"
            inputMode="numeric"
            hint={LAST_PAGE_HINTS[defaultEndPage]}
            {...getFieldProps('lastPage')}
          />
        </Column>
      </Row>
      {saveError !== null && <Notice severity="error" title="Not saved" description={saveError} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ pages: { alignItems: 'flex-start' } });
