import type { ExternalFile } from '../../../ports/fileExchange';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { Tune } from '../../../storage/schemas/tuneList';
import type { ActionContext } from '../../library/ui/ActionContext';
import { detectIndexLayout } from '../indexImport/indexLayout';
import { readIndexFile } from '../indexImport/readIndexFile';
import { IndexPreviewDialog } from './IndexPreviewDialog';

/** Rejects with a `UserFacingError` if `file` is not an index. */
export async function showIndexPreview(
  { services, dialogs }: ActionContext,
  file: ExternalFile,
  target: { document: DocumentRecord; existingTunes: readonly Tune[] },
): Promise<void> {
  const layout = detectIndexLayout(await readIndexFile(services.fileStore, file));
  await dialogs.showDialog({
    label: 'Index preview',
    hasInput: true,
    render: (close) => (
      <IndexPreviewDialog {...target} fileName={file.name} layout={layout} onClose={close} />
    ),
  });
}
