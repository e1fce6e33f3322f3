import { buildPool, buildUserData } from '../builders';
import { getButton, getControl, getField, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';

describeScreen('onboarding', {
  data: buildUserData({ pools: [] }),
  open: (page, t) => getButton(page, t('onboarding.createPool')).waitFor(),
});

describeScreen('pool-editor', {
  data: buildUserData({ pools: [buildPool({ sanitizer: 'salt' })] }),
  async open(page, t) {
    await openFromMore(page, t('more.link.PoolEditor'));
    await getField(page, t('pools.name')).fill('');
    await getButton(page, t('common.save')).click();
    await page.getByRole('alert').waitFor();
  },
});

describeScreen('confirmation', {
  data: buildUserData(),
  async open(page, t) {
    await openFromMore(page, t('more.link.PoolEditor'));
    await getButton(page, t('pools.delete.button.pool')).click();
    await page.getByRole('dialog').waitFor();
  },
});

describeScreen('volume-calculator', {
  data: buildUserData(),
  async open(page, t) {
    await openFromMore(page, t('more.link.VolumeCalculator'));
    await getControl(page, 'radio', t('volume.shape.kidney')).click();
    for (const field of await page.getByRole('textbox').all()) await field.fill('4.5');
  },
});

describeScreen('more', {
  data: buildUserData(),
  open: (page, t) => getControl(page, 'tab', t('common.tabs.More')).click(),
});

describeScreen('settings', {
  data: buildUserData(),
  open: (page, t) => openFromMore(page, t('more.link.Settings')),
});

describeScreen('units', {
  data: buildUserData(),
  async open(page, t) {
    await openFromMore(page, t('more.link.Settings'));
    await page.getByRole('button', { name: t('settings.eachUnit') }).click();
  },
});

describeScreen('about', {
  data: buildUserData(),
  open: (page, t) => openFromMore(page, t('more.link.About')),
});
