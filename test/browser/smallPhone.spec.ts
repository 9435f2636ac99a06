import { expect, test } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { getButton } from '../support/appActions';
import { openLibraryWith } from '../support/libraryActions';

test.use({ viewport: { width: 320, height: 568 } });

test('a title without spaces leaves the Close button of its menu in the viewport', async ({
  page,
}) => {
  const title = 'Rachmaninoff_Six_Moments_Musicaux_Op16_complete_score';
  await openLibraryWith(page, [await createScorePdf(title, 1)]);

  await getButton(page, `More actions for ${title}`).click();

  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
});
