import { createPicker, generateFieldText, isAbsurdNumber } from './inputs';
import { createLabelPattern } from './labels';
import type { Control, ControlInput, Snapshot } from './pageAgent';

export type Action =
  | { type: 'reload' }
  | { type: 'setClock'; time: number }
  | { type: 'useControl'; control: Control; input: ControlInput };

const RELOAD_SHARE = 0.004;
const CLOCK_CHANGE_SHARE = 0.015;
const DOUBLE_TAP_SHARE = 0.05;
const CLOCK_CHANGES_HOURS = [0.6, 0.6, 1, 5, 5, 12, 24, 200, 9_000, -1, -1, -24, -200, -9_000];

const SAVE_LABEL = createLabelPattern('common.save');
const EXIT_LABEL = createLabelPattern('common.back', 'common.close');
const MORE_LABEL = createLabelPattern('common.tabs.More');

/** A group is picked first, so that Save is as likely on a long form as on a short one. */
const GROUP_WEIGHTS = { field: 32, submit: 16, exit: 7, tab: 30, toast: 8, other: 40 };

function getGroup(
  { kind, label }: Control,
  index: number,
  controls: Control[],
): keyof typeof GROUP_WEIGHTS {
  if (kind === 'tab' || kind === 'toast') return kind;
  if (kind !== 'button') return 'field';
  if (index === 0 && EXIT_LABEL.test(label)) return 'exit';
  // A screen's main button is its last control.
  return SAVE_LABEL.test(label) || index === controls.length - 1 ? 'submit' : 'other';
}

/** `fileContents` is what the file picker returns, by the name of the route that opened it. */
export function createActionPicker(seed: number, fileContents: Record<string, string[]>) {
  const picker = createPicker(seed);
  const { getRandom, pickItem, pickWeighted } = picker;
  const useCounts = new Map<string, number>();
  const initialValues = new Map<string, string>();
  let currentRouteName: string;
  let stepCountSinceTabs = 0;

  const getUseKey = ({ label }: Control) => `${currentRouteName} ${label.slice(0, 24)}`;

  /** Favours unused controls, and the fields that keep a form from being saved. */
  function getWeight(control: Control) {
    if (control.kind === 'tab') return MORE_LABEL.test(control.label) ? 5 : 1;
    if (isAbsurdNumber(control)) return 10;
    if (control.value !== undefined) return control.value === '' ? 3 : 1;
    return 1 / (1 + (useCounts.get(getUseKey(control)) ?? 0)) ** 2;
  }

  function pickControl({ controls }: Snapshot) {
    const groups = controls.map(getGroup);
    stepCountSinceTabs = groups.includes('tab') ? 0 : stepCountSinceTabs + 1;
    // Without a growing exit weight, the walk stays among screens that link to each other.
    const weights = { ...GROUP_WEIGHTS, exit: GROUP_WEIGHTS.exit + stepCountSinceTabs / 2 };
    const group = pickWeighted([...new Set(groups)], (name) => weights[name]);
    const control = pickWeighted(
      controls.filter((_, index) => groups[index] === group),
      getWeight,
    );
    useCounts.set(getUseKey(control), (useCounts.get(getUseKey(control)) ?? 0) + 1);
    return control;
  }

  function generateInput(control: Control, now: number): Partial<ControlInput> {
    if (control.kind === 'file') return { text: pickItem(fileContents[currentRouteName]) };
    if (control.value === undefined) return { isDoubleTap: getRandom() < DOUBLE_TAP_SHARE };
    if (!initialValues.has(control.label)) initialValues.set(control.label, control.value);
    return { text: generateFieldText(control, initialValues.get(control.label), now, picker) };
  }

  return function pickAction(snapshot: Snapshot, now: number): Action {
    if (snapshot.routeName && snapshot.routeName !== currentRouteName) {
      currentRouteName = snapshot.routeName;
      initialValues.clear();
    }
    if (getRandom() < RELOAD_SHARE) return { type: 'reload' };
    if (getRandom() < CLOCK_CHANGE_SHARE) {
      return { type: 'setClock', time: now + pickItem(CLOCK_CHANGES_HOURS) * 3_600_000 };
    }
    const control = pickControl(snapshot);
    const controlIndex = snapshot.controls.indexOf(control);
    return { type: 'useControl', control, input: { controlIndex, ...generateInput(control, now) } };
  };
}

export function describeAction(action: Action) {
  if (action.type === 'reload') return 'reload';
  if (action.type === 'setClock') return `set the clock to ${new Date(action.time).toISOString()}`;
  const { control, input } = action;
  const label = JSON.stringify(control.label.slice(0, 60));
  if (input.text === undefined) return `${input.isDoubleTap ? 'double-tap' : 'tap'} ${label}`;
  return `enter ${JSON.stringify(input.text.slice(0, 30))} into ${control.kind} ${label}`;
}
