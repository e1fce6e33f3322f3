import { act, renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { ToastProvider, useToast } from './ToastProvider';

test.each([
  ['an undo', { action: { label: 'Undo', onPress: () => {} } }, 1],
  ['an error', { isError: true }, 1],
  ['a plain', {}, 0],
])('%s toast (%j) dismisses the keyboard %d times', (_name, options, expectedCount) => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  const { result } = renderHook(useToast, { wrapper: ToastProvider });

  act(() => result.current.showToast({ message: 'Message', ...options }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCount);
});
