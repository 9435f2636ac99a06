import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type PhonePlatform = 'ios' | 'android';

export const CONTENT_URI_PREFIX = 'content://documents/';

/**
 * The API of @dr.pogodin/react-native-fs over a temporary directory. It fails where
 * ReactNativeFs.mm and ReactNativeFsModule.kt do, according to its `platform` property.
 */
export function createFileSystemDouble(platform: PhonePlatform) {
  // The space exposes a missing percent-encoding or decoding step.
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'phone files '));
  const externalDirectory = `${rootDirectory}/external`;
  mkdirSync(externalDirectory);

  // The library strips `file://` without decoding the rest.
  const resolvePath = (pathOrUri: string) =>
    pathOrUri.replace(/^file:\/\//, '').replace(CONTENT_URI_PREFIX, `${externalDirectory}/`);

  function assertTargetIsFree(target: string): void {
    if (double.platform === 'ios' && existsSync(resolvePath(target))) {
      throw new Error(`An item with the same name as “${path.basename(target)}” already exists.`);
    }
  }

  const double = {
    platform,
    rootDirectory,
    /** Holds the files of other apps. On Android, content URIs refer to it. */
    externalDirectory,
    isDiskFull: false,

    DocumentDirectoryPath: `${rootDirectory}/Documents`,
    CachesDirectoryPath: `${rootDirectory}/Caches`,
    MainBundlePath: `${rootDirectory}/Bundle`,

    exists: (file: string) => Promise.resolve(existsSync(resolvePath(file))),
    mkdir: (directory: string) => fs.mkdir(resolvePath(directory), { recursive: true }),
    readdir: (directory: string) => fs.readdir(resolvePath(directory)),
    stat: (file: string) => fs.stat(resolvePath(file)),
    unlink: (file: string) => fs.rm(resolvePath(file), { recursive: true }),
    readFile: (file: string, encoding: BufferEncoding = 'utf8') =>
      fs.readFile(resolvePath(file), encoding),
    writeFile: (file: string, content: string, encoding: BufferEncoding = 'utf8') =>
      fs.writeFile(resolvePath(file), content, encoding),
    appendFile: (file: string, content: string, encoding: BufferEncoding = 'utf8') =>
      fs.appendFile(resolvePath(file), content, encoding),
    hash: async (file: string, algorithm: string) =>
      createHash(algorithm)
        .update(await fs.readFile(resolvePath(file)))
        .digest('hex'),

    async read(
      file: string,
      length: number,
      position: number,
      encoding: BufferEncoding,
    ): Promise<string> {
      const bytes = (await fs.readFile(resolvePath(file))).subarray(position);
      if (double.platform === 'ios' && length === 0) return bytes.toString(encoding);
      // InputStream.read returns -1 at the end of a file, which the library passes on as a length.
      if (double.platform === 'android' && bytes.length === 0) throw new Error('Negative length');
      return bytes.subarray(0, length).toString(encoding);
    },

    async copyFile(source: string, target: string): Promise<void> {
      assertTargetIsFree(target);
      if (double.isDiskFull) {
        throw new Error(
          double.platform === 'ios'
            ? 'You can’t save the file because the volume “User” is out of space.'
            : 'write failed: ENOSPC (No space left on device)',
        );
      }
      await fs.access(path.dirname(resolvePath(target)));
      await fs.cp(resolvePath(source), resolvePath(target), {
        recursive: double.platform === 'ios',
      });
    },

    async moveFile(source: string, target: string): Promise<void> {
      assertTargetIsFree(target);
      await fs.rename(resolvePath(source), resolvePath(target));
    },
  };
  return double;
}
