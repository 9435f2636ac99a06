import type {
  CommandHandlers,
  CommandName,
  CommandParams,
  CommandResult,
} from '../../../protocol/viewer/commands';
import type { OutlineEntry } from '../../../protocol/viewer/documents';
import { ViewerError, type ViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import type { ViewerCommands } from '../../../src/core/ViewerClient';
import type { ExternalFile } from '../../../src/ports/fileExchange';

/** What the `FakeEngine` finds in a file. */
interface FakeContent {
  /** Files with equal content are duplicates. */
  text: string;
  title?: string;
  password?: string;
  outline?: OutlineEntry[];
  errorCode?: ViewerErrorCode;
}

export const FAKE_PAGE_COUNT = 10;
export const FAKE_THUMBNAIL_URI = 'data:image/jpeg;base64,AAAA';

export function createExternalFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
): ExternalFile {
  const handle = new Blob([content]);
  return { name, sizeBytes: handle.size, handle };
}

export function createFakePdf(name: string, content: Partial<FakeContent> = {}): ExternalFile {
  return createExternalFile(name, `%PDF-\n${JSON.stringify({ text: name, ...content })}`);
}

export function createFakeEpub(name: string, content: Partial<FakeContent> = {}): ExternalFile {
  return createExternalFile(name, `PK\x03\x04\n${JSON.stringify({ text: name, ...content })}`);
}

/** Answers the viewer commands of an import, for files made by the functions above. */
export class FakeEngine implements ViewerCommands {
  readonly openDocuments = new Map<string, FakeContent>();
  renderCount = 0;

  private readonly handlers: Partial<CommandHandlers> = {
    openDocument: async ({ documentId, file, password }) => {
      const [, json = ''] = (await new Blob([file]).text()).split('\n');
      const content = JSON.parse(json) as FakeContent;
      if (content.errorCode) throw new ViewerError(content.errorCode, 'Scripted failure');
      if ((content.password ?? null) !== password)
        throw new ViewerError('passwordRequired', 'Wrong password');
      this.openDocuments.set(documentId, content);
      return { pageCount: FAKE_PAGE_COUNT, title: content.title ?? null };
    },
    getOutline: ({ documentId }) => this.openDocuments.get(documentId)?.outline ?? [],
    renderPageImage: () => {
      this.renderCount += 1;
      return { dataUri: FAKE_THUMBNAIL_URI, widthPx: 1, heightPx: 1 };
    },
    closeDocument: ({ documentId }) => {
      this.openDocuments.delete(documentId);
      return null;
    },
  };

  async sendCommand<Name extends CommandName>(
    name: Name,
    params: CommandParams<Name>,
  ): Promise<CommandResult<Name>> {
    const handler = this.handlers[name];
    if (!handler) throw new Error(`Unexpected command "${name}"`);
    return handler(params);
  }
}
