import type { Page } from '@playwright/test';

import type { UserData } from '../../../src/services/storage/actions';
import { NOW } from '../../builders';
import { getText, openApp } from '../support/app';
import { type Action, createActionPicker, describeAction } from './actions';
import {
  diffRecords,
  findBackupFaults,
  findLostRecords,
  findOrphanedRecords,
  findScreenFaults,
} from './invariants';
import { createLabelPattern } from './labels';
import { installPageAgent, runPageStep } from './pageAgent';

/** A write can finish a few steps after the tap that started it. */
const PENDING_WRITE_STEP_COUNT = 4;
const REPORTED_STEP_COUNT = 25;
/** Long enough for the app to refresh its time, hide a toast and make its automatic backup. */
const TIMER_FLUSH_MS = 31_000;

const RESTORED_TOAST = createLabelPattern('backup.restore.done');
const RESTORE_UNDONE_TOAST = createLabelPattern('backup.restore.undone');

const COUNTED_LABELS = Object.entries({
  backup: createLabelPattern('backup.backUpNow'),
  restore: createLabelPattern('backup.restore.replace', 'backup.restore.confirm'),
  units: createLabelPattern('settings.unitSystem.us', 'settings.unitSystem.metric'),
  language: /^(English|Español|Français)$/,
});

interface WalkOptions {
  seed: number;
  stepCount: number;
  data?: UserData;
  fileContents: Record<string, string[]>;
}

async function runAction(page: Page, action: Action) {
  if (action.type === 'useControl') {
    const snapshot = await runPageStep(page, action.input);
    if (!RESTORED_TOAST.test(action.control.label)) return snapshot;
    // The walk is fast enough to save into a pool that this undo is still replacing.
    await getText(page, RESTORE_UNDONE_TOAST).first().waitFor();
  } else if (action.type === 'setClock') {
    await page.clock.setSystemTime(action.time);
    await page.clock.fastForward(TIMER_FLUSH_MS);
  } else {
    await page.reload();
    await page.locator('[role=button]').first().waitFor({ timeout: 60_000 });
  }
  return runPageStep(page);
}

/** Throws at the first fault. Otherwise returns how often each route and event occurred. */
export async function runWalk(page: Page, { seed, stepCount, data, fileContents }: WalkOptions) {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(`uncaught error: ${error.stack}`));
  // With a listener, Chromium leaves the file input open for the next step.
  page.on('filechooser', () => {});
  await installPageAgent(page);
  await openApp(page, data);

  const pickAction = createActionPicker(seed, fileContents);
  const actions: Action[] = [];
  const trace: string[] = [];
  const coverage: Record<string, number> = {};
  const countEvent = (name: string) => (coverage[name] = (coverage[name] ?? 0) + 1);
  let snapshot = await runPageStep(page);
  let now = NOW;

  for (let step = 1; step <= stepCount; step += 1) {
    const previous = snapshot;
    const action: Action = step === stepCount ? { type: 'reload' } : pickAction(previous, now);
    if (action.type === 'setClock') now = action.time;
    actions.push(action);
    trace.push(`${step}. ${previous.routeName ?? 'dialog'}: ${describeAction(action)}`);
    snapshot = await runAction(page, action);

    const { added, removed } = diffRecords(previous, snapshot);
    const recentControls = actions
      .slice(-PENDING_WRITE_STEP_COUNT)
      .flatMap((recent) => (recent.type === 'useControl' ? [recent.control] : []));
    faults.push(
      ...findScreenFaults(snapshot),
      ...findBackupFaults(snapshot),
      ...findLostRecords(removed, recentControls),
      ...findOrphanedRecords(snapshot),
    );
    if (faults.length > 0) {
      throw new Error([...faults, 'Last steps:', ...trace.slice(-REPORTED_STEP_COUNT)].join('\n'));
    }

    countEvent(`action ${action.type === 'useControl' ? action.control.kind : action.type}`);
    for (const [name, pattern] of COUNTED_LABELS) {
      if ('control' in action && pattern.test(action.control.label)) countEvent(`tapped ${name}`);
    }
    if (snapshot.routeName) countEvent(`route ${snapshot.routeName}`);
    new Set(added.map(({ table }) => `added ${table}`)).forEach(countEvent);
    new Set(removed.map(({ table }) => `removed ${table}`)).forEach(countEvent);
  }
  return coverage;
}
