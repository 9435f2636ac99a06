import { expect, test } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { importFiles, openApp, openDocument } from '../support/appActions';
import { launchWithCamera } from '../support/cameraActions';
import { requireDataDirectory } from '../support/externalData';
import { enableGestures } from '../support/faceActions';
import { installApp, startProductionSite } from '../support/productionSite';

const resolveFacePath = requireDataDirectory('FACES_DIR');

/** Five loops of the clip. camera.spec.ts checks that every wink turns. */
const WINK_TIMEOUT_MS = 5 * 15_400;

test('after one visit, a real wink turns a page with the server stopped', async () => {
  const site = await startProductionSite();
  await using browser = await launchWithCamera(resolveFacePath('camera/right-wink.mjpeg'));
  const page = await browser.newPage({ permissions: ['camera'] });
  await installApp(page, site).finally(site.stop);

  await openApp(page, site.origin);
  await importFiles(page, [await createScorePdf('Nocturne', 10)]);
  await openDocument(page, 'Nocturne');
  await enableGestures(page);

  await expect(page.getByText('Page 2 of 10')).toBeAttached({ timeout: WINK_TIMEOUT_MS });
});
