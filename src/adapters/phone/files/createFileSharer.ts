import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../../../ports/fileExchange';
import { convertToFileUri, convertToNativePath, deleteIfExists } from './nativePaths';

/** On Android, react-native-share's content provider exposes only the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** A file name holds at most 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 62;

function sanitizePdfName(fileName: string): string {
  const baseName = fileName.replace(/\.pdf$/i, '').replace(/[/\\:*?"<>|]/g, '_');
  return `${Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('')}.pdf`;
}

export function createFileSharer(): FileSharer {
  return {
    async sharePdf(file, fileName) {
      // The receiving app may read its copy after the sheet has closed, so the next share deletes it.
      await deleteIfExists(SHARE_DIRECTORY);
      await mkdir(SHARE_DIRECTORY);
      const sharedPath = `${SHARE_DIRECTORY}/${sanitizePdfName(fileName)}`;
      await copyFile(convertToNativePath(file), sharedPath);
      await Share.open({
        url: convertToFileUri(sharedPath),
        type: 'application/pdf',
        failOnCancel: false,
      });
    },
  };
}
