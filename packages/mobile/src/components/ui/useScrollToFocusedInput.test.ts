import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { INPUT_CLEARANCE, useScrollToFocusedInput } from './useScrollToFocusedInput';

const buildElement = (top, height) => ({ getBoundingClientRect: () => ({ top, height, bottom: top + height }) });

/** The viewport spans 100 to 400 in the window, and is already scrolled by 50. Returns the `scrollTo` calls. */
function showKeyboard(input, { isDescendant = true } = {}) {
  const scrollView = { scrollTo: jest.fn(), getNativeScrollRef: () => buildElement(100, 300) };
  const content = { ...buildElement(50, 900), contains: () => isDescendant };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderHook(() => useScrollToFocusedInput({ current: scrollView }, { current: content }));

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo.mock.calls;
}

test('an input below the viewport is scrolled into view', () => {
  expect(showKeyboard(buildElement(500, 40))).toEqual([[{ y: 50 + 140 + INPUT_CLEARANCE }]]);
});

test('a visible input causes no scroll', () => {
  expect(showKeyboard(buildElement(200, 40))).toEqual([]);
});

test('an input in a sheet or on another screen causes no scroll', () => {
  expect(showKeyboard(buildElement(500, 40), { isDescendant: false })).toEqual([]);
});
