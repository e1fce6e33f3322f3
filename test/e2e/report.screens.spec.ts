import { buildPool, buildUserData } from '../builders';
import { buildSeasonLog } from '../seasonLog';
import { getListRow, getText, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';

const pack = { size: { amount: 1, unit: 'gal' }, price: 6.5 } as const;
const pools = [buildPool({ products: { 'sodium-hypochlorite': { pack } } })];
const data = buildUserData({ pools, ...buildSeasonLog(40) }, { businessName: 'Blue Heron Pools' });

describeScreen('report', {
  data,
  async open(page, t) {
    await openFromMore(page, t('more.link.Report'));
    await getText(page, t('report.privacy')).waitFor();
  },
});

describeScreen('report-options', {
  data: buildUserData(),
  async open(page, t) {
    await openFromMore(page, t('more.link.Report'));
    await getListRow(page, t('report.options.title')).click();
    await page.getByRole('dialog').waitFor();
  },
});

describeScreen('usage', {
  data,
  async open(page, t) {
    await openFromMore(page, t('more.link.Usage'));
    await getText(page, t('usage.totalCost')).waitFor();
  },
});
