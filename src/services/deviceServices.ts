import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { unavailableBilling } from './billing';
import { deviceDatePicker } from './datePicker';
import { deviceLock } from './deviceLock';
import { deviceFileExchange } from './fileExchange';
import { playDeviceHaptic } from './haptics';
import { createDeviceNetwork } from './network';
import { devicePrinter } from './printer';
import { deviceRecoveryDirectory } from './recoveryDirectory';
import { deviceScreenPrivacy } from './screenPrivacy';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locale: getLocales()[0],
    getNow: () => new Date(),
    generateId: randomUUID,
    copyText: setStringAsync,
    playHaptic: playDeviceHaptic,
    storage: AsyncStorage,
    recoveryDirectory: deviceRecoveryDirectory,
    billing: unavailableBilling,
    network: createDeviceNetwork(),
    datePicker: deviceDatePicker,
    fileExchange: deviceFileExchange,
    printer: devicePrinter,
    deviceLock,
    screenPrivacy: deviceScreenPrivacy,
  };
}
