import { buildPool, buildUserData } from '../builders';
import { getButton, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';
import { createCsvFile, pickImportFile } from './support/exchange';

const data = buildUserData({
  pools: [
    buildPool(),
    buildPool({ id: 'spa', name: 'Hot tub', volumeLitres: 1_200, sortOrder: 1 }),
  ],
});

const LOG = createCsvFile([
  'Date;pH;Chlore libre;TAC (°F);Temp;Air;Backwashed;Notes',
  '04/06/2026;7,2;1,5;8;24,5;31;x;after the storm',
  '14/06/2026;76;0;;27;29;;',
]);

describeScreen('export', {
  data,
  open: (page, t) => openFromMore(page, t('more.link.Export')),
});

describeScreen('import-refusal', {
  data,
  async open(page, t) {
    await pickImportFile(page, createCsvFile(['Shopping list']), t);
    await page.getByText(t('importing.refusal.noHeader')).waitFor();
  },
});

describeScreen('import-preview', {
  data,
  async open(page, t) {
    await pickImportFile(page, LOG, t);
    await getButton(page, t('importing.confirm')).waitFor();
  },
});
