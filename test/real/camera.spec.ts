import { execFileSync } from 'node:child_process';
import { expect, test as base, type Browser, type Page } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { PRODUCTION_APP_PATH, TEST_ORIGIN } from '../support/addresses';
import {
  closeReader,
  expectPage,
  importFiles,
  openApp,
  openDocument,
  selectTab,
} from '../support/appActions';
import {
  getCameraTrackStates,
  launchWithCamera,
  recordCameraTracks,
  setPageVisibility,
} from '../support/cameraActions';
import { requireDataDirectory } from '../support/externalData';
import { enableGestures, getCameraStatus, getGestureSwitch } from '../support/faceActions';
import { goToPage } from '../support/readerActions';
import { getGestureOption, saveSettings } from '../support/settingsActions';

const resolveFacePath = requireDataDirectory('FACES_DIR');

const WINK_LOOP_MS = 15_400;
const BLINK_LOOP_MS = 10_500;

type OpenWithCamera = (clipName: string, permissions?: string[]) => Promise<Page>;

const test = base.extend<{ openWithCamera: OpenWithCamera }>({
  /** Opens the production app on page 3 of a score, with a clip as the camera. */
  async openWithCamera({ viewport }, use) {
    let browser: Browser | undefined;
    await use(async (clipName, permissions = ['camera']) => {
      browser = await launchWithCamera(resolveFacePath(clipName));
      const page = await browser.newPage({ permissions, viewport });
      await recordCameraTracks(page);
      await openApp(page, PRODUCTION_APP_PATH);
      await importFiles(page, [await createScorePdf('Nocturne', 10)]);
      await openDocument(page, 'Nocturne');
      await goToPage(page, 3);
      return page;
    });
    await browser?.close();
  },
});

// The clips play in real time, so these tests must not compete with each other for the CPU.
test.describe.configure({ mode: 'default' });

for (const { side, firstPage, secondPage } of [
  { side: 'right', firstPage: 4, secondPage: 5 },
  { side: 'left', firstPage: 2, secondPage: 1 },
]) {
  test(`a real ${side} wink turns once in each loop of its clip`, async ({ openWithCamera }) => {
    const page = await openWithCamera(`camera/${side}-wink.mjpeg`);
    await enableGestures(page);
    await expectPage(page, firstPage, 10);
    const firstTurnAt = Date.now();
    await expectPage(page, secondPage, 10);
    expect(Date.now() - firstTurnAt).toBeGreaterThan(WINK_LOOP_MS - 2000);
  });
}

test('real blinks and grimaces turn nothing', async ({ openWithCamera }) => {
  const page = await openWithCamera('camera/blinks-only.mjpeg');
  await enableGestures(page);
  const cooldown = page.getByText('Cooldown').waitFor({ timeout: 2 * BLINK_LOOP_MS });
  await expect(cooldown).rejects.toThrow('Timeout');
  await expectPage(page, 3, 10);
});

test('a real mouth opening turns after it is chosen in Settings', async ({ openWithCamera }) => {
  const clipPath = test.info().outputPath('mouth-open.mjpeg');
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-i', resolveFacePath('mouth/mononphm_510_s3.mp4')],
    ...[
      '-vf',
      'trim=duration=5,fps=30,tpad=start_duration=7:start_mode=clone,scale=-2:480,pad=640:480:-1',
    ],
    ...['-pix_fmt', 'yuvj420p', '-q:v', '3', clipPath],
  ]);
  const page = await openWithCamera(clipPath);
  await closeReader(page);
  await selectTab(page, 'Settings');
  await getGestureOption(page, 'Forward', 'Mouth open').check();
  await saveSettings(page);
  await selectTab(page, 'Library');
  await openDocument(page, 'Nocturne');

  await enableGestures(page);
  await expectPage(page, 4, 10);
});

test('tracking sends no request to another origin', async ({ openWithCamera }) => {
  const page = await openWithCamera('camera/right-wink.mjpeg');
  const requestOrigins = new Set<string>();
  page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await enableGestures(page);
  await expectPage(page, 4, 10);
  expect([...requestOrigins]).toEqual([TEST_ORIGIN]);
});

test('the camera stops while the app is hidden, and when the Reader is left', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera('camera/blinks-only.mjpeg');
  await enableGestures(page);

  await setPageVisibility(page, 'hidden');
  expect(await getCameraTrackStates(page)).toEqual(['ended']);
  await setPageVisibility(page, 'visible');
  await expect(getCameraStatus(page)).toHaveText('Tracking');
  await closeReader(page);
  await expect.poll(() => getCameraTrackStates(page)).toEqual(['ended', 'ended']);
});

test('a refusal by the browser is explained with the steps to allow the camera', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera('camera/blinks-only.mjpeg', []);
  await getGestureSwitch(page).click();
  await expect(page.getByRole('alert')).toContainText('set Camera to Allow');
});
