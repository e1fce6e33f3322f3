import { buildBackupText, buildLogbook } from '../backup';
import { buildAddition, buildPool, buildUserData } from '../builders';
import { getButton, openFromMore } from './support/app';
import {
  chooseBackupFile,
  createBackup,
  openRestore,
  relaunchWithoutDatabase,
} from './support/backup';
import { describeScreen } from './support/describeScreen';

const { tests } = buildLogbook(24).records;
const DATA = buildUserData({
  pools: [buildPool(), buildPool({ id: 'spa', name: 'Deck spa', kind: 'spa', sortOrder: 1 })],
  tests,
  additions: [buildAddition()],
});

describeScreen('backup', { data: DATA, open: createBackup });

describeScreen('restore', {
  data: DATA,
  async open(page, t) {
    await createBackup(page, t);
    await page.clock.fastForward(15_000);
    await openRestore(page, t);
    await chooseBackupFile(page, '{"format":"limpid-backup","version":999}', t);
    await page.getByText(t('backup.failure.newerVersion')).waitFor();
    await page.getByText(t('backup.restore.searchAgain')).waitFor();
  },
});

describeScreen('restore-confirmation', {
  data: DATA,
  async open(page, t) {
    const olderData = buildUserData({ tests: tests.slice(0, 20) });
    await openFromMore(page, t('more.link.Backup'));
    await openRestore(page, t);
    await chooseBackupFile(page, await buildBackupText(olderData, tests[20].at), t);
    await getButton(page, t('backup.restore.replace')).waitFor();
  },
});

describeScreen('startup-failure', {
  data: DATA,
  async open(page, t) {
    // Without a database, the app follows the device's language.
    await page.addInitScript(
      `Object.defineProperty(navigator, 'languages', { value: ['${t.lng}'] });`,
    );
    await relaunchWithoutDatabase(page, t);
    await getButton(page, t('backup.startup.restoreCopy')).waitFor();
  },
});
