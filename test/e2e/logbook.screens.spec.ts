import { buildUserData } from '../builders';
import { buildSeasonLog } from '../seasonLog';
import { getButton } from './support/app';
import { describeScreen } from './support/describeScreen';
import { openGraph, openHistory } from './support/logbook';

const data = buildUserData(buildSeasonLog(40));

describeScreen('graphs', {
  data,
  async open(page, t) {
    await openGraph(page, 'fc', t);
    await getButton(page, t('graphs.previousTest')).click();
  },
});

describeScreen('graphs-empty', {
  data: buildUserData(),
  open: (page, t) => openGraph(page, 'lsi', t),
});

describeScreen('history-tests', {
  data: buildUserData(buildSeasonLog(4)),
  open: (page, t) => openHistory(page, 'tests', t),
});

describeScreen('history-additions', {
  data: buildUserData(buildSeasonLog(9)),
  open: (page, t) => openHistory(page, 'additions', t),
});
