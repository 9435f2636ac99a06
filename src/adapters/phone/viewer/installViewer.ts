import { copyFile, MainBundlePath, mkdir, moveFile, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { convertToFileUri, deleteIfExists, STORAGE_ROOT } from '../files/nativePaths';

const ANDROID_VIEWER_URI = 'file:///android_asset/viewer/index.html';
const INSTALLED_DIRECTORY = `${STORAGE_ROOT}/viewer`;
const STAGING_DIRECTORY = `${STORAGE_ROOT}/viewer-staging`;

function readVersion(viewerDirectory: string): Promise<string> {
  return readFile(`${viewerDirectory}/version.txt`);
}

/** The staging directory keeps an interrupted copy from passing for a complete one. */
async function copyViewer(bundledDirectory: string): Promise<void> {
  await mkdir(STORAGE_ROOT);
  await deleteIfExists(STAGING_DIRECTORY);
  await deleteIfExists(INSTALLED_DIRECTORY);
  await copyFile(bundledDirectory, STAGING_DIRECTORY);
  // For an existing directory this only sets the attribute.
  await mkdir(STAGING_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await moveFile(STAGING_DIRECTORY, INSTALLED_DIRECTORY);
}

/**
 * Returns the URI of the viewer page. WKWebView can read only one directory tree, so on iOS each new
 * build of the viewer is first copied from the app bundle to the directory of the documents.
 */
export async function installViewer(): Promise<string> {
  if (Platform.OS === 'android') return ANDROID_VIEWER_URI;

  const bundledDirectory = `${MainBundlePath ?? ''}/viewer`;
  const installedVersion = await readVersion(INSTALLED_DIRECTORY).catch(() => null);
  if (installedVersion !== (await readVersion(bundledDirectory)))
    await copyViewer(bundledDirectory);
  return convertToFileUri(`${INSTALLED_DIRECTORY}/index.html`);
}
