import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

jest.useFakeTimers();

function listAnnouncements([initialProps, ...laterTexts]: string[]) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const { rerender } = renderHook(useVoiceOverAnnouncement, { initialProps });
  laterTexts.forEach((text) => rerender(text));
  jest.runAllTimers();
  return announce.mock.calls.flat();
}

test('the initial text is not announced', () => {
  expect(listAnnouncements(['38 fl oz'])).toEqual([]);
});

test('the last of several quick changes is announced, on iOS only', () => {
  expect(listAnnouncements(['38 fl oz', '4 fl oz', '51 fl oz'])).toEqual(
    Platform.OS === 'ios' ? ['51 fl oz'] : [],
  );
});
