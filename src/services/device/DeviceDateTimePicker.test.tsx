import { runInThisContext } from 'node:vm';

import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, Platform } from 'react-native';

import { ThemeProvider } from '../../../components/theme/ThemeProvider';
import { buildFormatter } from '../../../test/builders';
import { DateTimeField } from '../../components/DateTimeField';
import { DateTimePickerContext } from '../../components/DateTimePickerContext';
import { FormatContext } from '../../hooks/useFormat';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

/** Every dialog that the library has asked Android to open. Its JavaScript runs unmocked. */
const mockDialogs = [];
const mockDismissDialog = jest.fn();

function mockDialogModule(mode) {
  return {
    open: (options) =>
      new Promise((resolve, reject) => mockDialogs.push({ mode, options, resolve, reject })),
    dismiss: async () => mockDismissDialog(mode),
  };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialogModule('date'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialogModule('time'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// Jest gives tests a copy of process.env, and only the real one changes the time zone.
const realEnvironment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const format = buildFormatter();
const NOW = Date.parse('2026-11-10T20:00:30Z');
const onChange = jest.fn();

beforeEach(() => {
  realEnvironment.TZ = 'America/Los_Angeles';
  mockDialogs.length = 0;
  jest.clearAllMocks();
});

afterAll(() => {
  realEnvironment.TZ = originalTimeZone;
});

function createField(value = null, now = NOW) {
  return (
    <FormatContext value={format}>
      <ThemeProvider mode="dark">
        <DateTimePickerContext value={DeviceDateTimePicker}>
          <DateTimeField value={value} now={now} onChange={onChange} />
        </DateTimePickerContext>
      </ThemeProvider>
    </FormatContext>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openPicker(value?) {
  render(createField(value));
  pressButton(/Date and time/);
}

/** As the native modules do, it changes the dialog's own fields of the value that it opened with. */
async function confirmAndroidDialog(picked) {
  const { mode, options, resolve } = mockDialogs.at(-1);
  const [day, time] =
    mode === 'date' ? [picked, new Date(options.value)] : [new Date(options.value), picked];
  const date = new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
  await act(async () => resolve({ action: `${mode}SetAction`, timestamp: date.getTime() }));
}

function dismissAndroidDialog() {
  return act(async () => mockDialogs.at(-1).resolve({ action: 'dismissedAction' }));
}

function spinIosPicker(picked) {
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, picked);
}

async function pickLocalTime(text) {
  const picked = new Date(text);
  if (Platform.OS === 'ios') {
    spinIosPicker(picked);
    pressButton('Done');
  } else {
    await confirmAndroidDialog(picked);
    await confirmAndroidDialog(picked);
  }
}

test.each([
  ['America/Los_Angeles', '2026-10-31T23:30', '2026-11-01T06:30Z', -420],
  ['America/Los_Angeles', '2026-11-01T23:30', '2026-11-02T07:30Z', -480],
  ['Pacific/Auckland', '2026-09-27T00:30', '2026-09-26T12:30Z', 720],
  ['Pacific/Auckland', '2026-09-27T03:30', '2026-09-26T14:30Z', 780],
])(
  '%s at %s, beside a clock change, is %s',
  async (timeZone, localTime, instant, utcOffsetMinutes) => {
    realEnvironment.TZ = timeZone;
    openPicker();
    await pickLocalTime(localTime);
    expect(onChange.mock.calls).toEqual([[{ at: Date.parse(instant), utcOffsetMinutes }]]);
  },
);

test('confirming an unchanged time in the repeated hour changes nothing', async () => {
  openPicker({ at: Date.parse('2026-11-01T01:30:45-08:00'), utcOffsetMinutes: -480 });
  await pickLocalTime('2026-11-01T01:30');
  expect(onChange).not.toHaveBeenCalled();
});

test('a record from another time zone is edited in that zone', async () => {
  openPicker({ at: Date.parse('2026-07-01T18:00+12:00'), utcOffsetMinutes: 720 });
  await pickLocalTime('2026-07-01T18:05');
  expect(onChange).toHaveBeenCalledWith({
    at: Date.parse('2026-07-01T18:05+12:00'),
    utcOffsetMinutes: 720,
  });
});

test.each([
  ['2026-11-10T12:05', /in the future/],
  ['1926-11-10T12:00', /too long ago/],
])('%s is rejected', async (localTime, message) => {
  openPicker();
  await pickLocalTime(localTime);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(onChange).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('dismissing the date dialog opens no time dialog', async () => {
    openPicker();
    await dismissAndroidDialog();
    expect(mockDialogs).toHaveLength(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('dismissing the time dialog discards the picked date', async () => {
    openPicker();
    await confirmAndroidDialog(new Date('2026-10-31T00:00'));
    await dismissAndroidDialog();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('the picker can be opened again after a native error', async () => {
    openPicker();
    await act(async () => mockDialogs[0].reject(new Error('E_NO_ACTIVITY')));
    pressButton(/Date and time/);
    expect(mockDialogs).toHaveLength(2);
  });

  test('a re-render does not reopen the dialog', () => {
    openPicker();
    screen.rerender(createField(null, NOW + 30_000));
    expect(mockDialogs).toHaveLength(1);
  });

  test('unmounting dismisses the open dialog', async () => {
    openPicker();
    await confirmAndroidDialog(new Date('2026-10-31T00:00'));
    screen.unmount();
    expect(mockDismissDialog.mock.calls).toEqual([['time']]);
  });

  test("the dialog takes the app's colour scheme while it is open", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    openPicker();
    await dismissAndroidDialog();
    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });
} else {
  test('cancelling discards the picked time', () => {
    openPicker();
    spinIosPicker(new Date('2026-10-31T08:00'));
    pressButton('Cancel');
    expect(onChange).not.toHaveBeenCalled();
  });

  test("the picker takes the app's colour scheme", () => {
    openPicker();
    expect(screen.UNSAFE_getByType(NativeDateTimePicker).props.themeVariant).toBe('dark');
  });
}
