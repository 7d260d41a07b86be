import { fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { BackHandler, Linking } from 'react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<NativeWebView title="Workspace" url="https://club.example.com/workspace/#handoff=code" />);
  return screen.getByLabelText('Workspace');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

test.each([
  ['https://club.example.com/workspace/#handoff=code', { isLoaded: true, isOpenedExternally: false }],
  ['https://club.example.com/workspace', { isLoaded: true, isOpenedExternally: false }],
  ['https://club.example.com/workspace/events/1?day=2', { isLoaded: true, isOpenedExternally: false }],
  ['https://club.example.com/privacy', { isLoaded: false, isOpenedExternally: true }],
  ['https://club.example.com.example.org/workspace/', { isLoaded: false, isOpenedExternally: true }],
  ['file:///workspace/', { isLoaded: false, isOpenedExternally: false }],
])('a navigation to %s gives %j', (url, expected) => {
  const isLoaded = renderWebView().props.onShouldStartLoadWithRequest({ url });

  expect({ isLoaded, isOpenedExternally: Linking.openURL.mock.calls.length > 0 }).toEqual(expected);
});

test.each([
  [true, 1],
  [false, 0],
])('with history and isFocused %s, the web view adds %d back button listeners', (isFocused, expectedCount) => {
  useIsFocused.mockReturnValue(isFocused);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  fireEvent(renderWebView(), 'navigationStateChange', { canGoBack: true });

  expect(addEventListener).toHaveBeenCalledTimes(expectedCount);
});
