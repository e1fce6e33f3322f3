import { buildPool, buildTest, buildUserData } from '../builders';
import { getButton, getListRow, getText, openApp, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';
import { expect, test } from './support/fixtures';

const data = buildUserData({ tests: [buildTest({ fc: 2, ta: 90, cya: 50 })] });

async function openArticle(page, title, guideTitle = 'Dosing guide') {
  await openFromMore(page, guideTitle);
  await getListRow(page, title).click();
}

describeScreen('guide', { data, open: (page, t) => openFromMore(page, t('more.link.Guide')) });

describeScreen('guide-article', {
  data,
  open: (page, t) => openArticle(page, t('parameters.name.ch'), t('more.link.Guide')),
});

test("an article shows this pool's target", async ({ page }) => {
  await openApp(page, data);
  await openArticle(page, 'Free chlorine');
  await expect(getText(page, 'Your target: 3.75 to 9 ppm, ideal 7')).toBeVisible();
});

test("an article quotes a rate in the user's units", async ({ page }) => {
  const pools = [buildPool({ volumeLitres: 10_000 })];
  await openApp(
    page,
    buildUserData(
      { pools },
      { unitSystem: 'metric', unitOverrides: { alkalinity: 'frenchDegree' } },
    ),
  );
  await openArticle(page, 'Alkalinity');
  await expect(getText(page, 'Here, 170 g adds 1 °f.')).toBeVisible();
});

test('the chlorine article offers a bromine pool no dose', async ({ page }) => {
  await openApp(page, buildUserData({ pools: [buildPool({ sanitizer: 'bromine' })] }));
  await openArticle(page, 'Free chlorine');
  await getText(page, 'What it is').waitFor();
  await expect(getButton(page, 'Calculate dose')).toBeHidden();
});

test('the safety article gives first aid', async ({ page }) => {
  await openApp(page, data);
  await openArticle(page, 'Chemical safety');
  await expect(getText(page, /rinse with running water/)).toBeVisible();
});
