import NetInfo from '@react-native-community/netinfo';
import { selectionAsync } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { printAsync } from 'expo-print';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/deviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'page.pdf' }),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

const services = createDeviceServices();

test.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
  'production billing rejects %s as unavailable',
  async (method) => {
    await expect(services.billing[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);

test("netinfo's reachability polling is off before any use", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('with isConnected=%s, isOffline is %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await services.network.isOffline()).toBe(expected);
});

test.each([
  [0, false],
  [1, true],
])('with security level %i, isEnrolled is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await services.deviceLock.isEnrolled()).toBe(expected);
});

test('a cancelled authentication is not a success', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await services.deviceLock.authenticate('Unlock')).toBe(false);
});

test('a cancelled print is not an error', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('Incomplete.'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await expect(services.printer.printHtml('<p>')).resolves.toBeUndefined();
});

test('a failed print rejects', async () => {
  printAsync.mockRejectedValue(new Error('No printer.'));
  await expect(services.printer.printHtml('<p>')).rejects.toThrow('No printer.');
});

test('a PDF is shared with its type', async () => {
  await services.printer.sharePdf('<p>');
  expect(shareAsync).toHaveBeenCalledWith('page.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a haptic that rejects does not reach the caller', () => {
  selectionAsync.mockRejectedValue(new Error('No vibrator.'));
  expect(services.playHaptic('selection')).toBeUndefined();
});

test("screen protection uses the platform's own mechanism", async () => {
  await services.screenPrivacy.setProtected(true);
  const expectedFunction = {
    android: preventScreenCaptureAsync,
    ios: enableAppSwitcherProtectionAsync,
  }[Platform.OS];
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
