import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Platform, Share } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { createPhoneServices } from './phone-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = 'https://feed.ngwee.example';
});

test('the entry point holds the splash screen until Home has rendered', async () => {
  jest.requireActual('../../../index');
  const Root = jest.mocked(registerRootComponent).mock.lastCall[0];
  render(<Root />);
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  await screen.findByText('All tools');
  expect(hide).toHaveBeenCalledTimes(1);
});

test('a missing API address is an error that names the variable', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(createPhoneServices).toThrow('EXPO_PUBLIC_API_URL');
});

test("the date picker is the platform's", () => {
  const expectedPicker = { android: AndroidDatePicker, ios: IosDatePicker }[Platform.OS];
  expect(createPhoneServices().DatePicker).toBe(expectedPicker);
});

test('text is shared as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createPhoneServices().share.shareText('VAT: K165.00');
  expect(share).toHaveBeenCalledWith({ message: 'VAT: K165.00' });
});

test('a link opens in the in-app browser', async () => {
  await createPhoneServices().browser.openUrl('https://www.zra.org.zm');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.zra.org.zm');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the native colour scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createPhoneServices().appearance.setTheme(theme);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describe('connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as online %p', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createPhoneServices().network.subscribe(listener);
    jest.mocked(addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable: false });
    expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
  });

  it('probes no third-party address', () => {
    createPhoneServices();
    expect(jest.mocked(configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it('is read again on returning to the foreground', () => {
    createPhoneServices();
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
    expect(refresh).toHaveBeenCalledTimes(1);
  });
});
