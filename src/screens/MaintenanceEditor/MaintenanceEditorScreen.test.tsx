import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUserData } from '../../../test/builders';
import { openRoute } from '../../../test/openRoute';
import { pressButton, pressControl, readAppData, renderApp } from '../../../test/renderApp';
import { i18n } from '../../services/i18n/translations';
import { ReportScreen } from '../Report/ReportScreen';

async function openVisit() {
  const platform = await renderApp(buildUserData());
  await openRoute('MaintenanceEditor', { poolId: 'pool-1', isVisit: true });
  return platform;
}

async function expectReportScreen() {
  const { props } = await waitFor(() => screen.UNSAFE_getByType(ReportScreen));
  expect(props.navigation.getState().routes).toMatchObject([{ name: 'Home' }, { name: 'Report' }]);
}

test('a double tap during a visit stores one entry and opens the report', async () => {
  const platform = await openVisit();
  await pressControl('checkbox', 'Replace water');
  await pressControl('radio', 'Full drain');
  platform.database.writeDelayMs = 300;
  const saveButton = screen.getByText('Save and see report');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await expectReportScreen();
  expect((await readAppData(platform)).records.maintenanceEvents).toMatchObject([
    { items: [{ itemId: 'replace-water', name: 'Replace water' }], replacedPct: 100 },
  ]);
});

test('a visit without tasks continues to the report', async () => {
  await openVisit();
  await pressButton('Skip to report');
  await expectReportScreen();
});

test('a prefilled task that the pool does not offer does not count as a selection', async () => {
  await renderApp(buildUserData());
  await openRoute('MaintenanceEditor', { poolId: 'pool-1', prefill: { itemIds: ['purge-pipes'] } });
  await pressButton('Save');
  expect(await screen.findByText(i18n.t('maintenance.empty'))).toBeVisible();
});
