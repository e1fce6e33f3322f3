import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import type { UserData } from '../src/services/storage/actions';
import { createTestPlatform, readStoredData, type TestPlatform } from './testPlatform';

/** Mounts the whole app. Call it again with the same platform to simulate a relaunch. */
export async function launchApp(platform: TestPlatform) {
  const onReady = jest.fn();
  render(<App platform={platform} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
}

/** Mounts the whole app over a new database that holds `data`. */
export async function renderApp(data?: UserData) {
  const platform = await createTestPlatform(data);
  await launchApp(platform);
  return platform;
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function openFromMore(rowName: string) {
  await pressControl('tab', 'More');
  await pressButton(rowName);
}

/** readStoredData inside `act`, because the mounted app's timers can fire during the read. */
export async function readAppData(platform: TestPlatform): Promise<UserData> {
  let data: UserData;
  await act(async () => {
    data = await readStoredData(platform);
  });
  return data;
}
