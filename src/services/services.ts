import type { DeviceLocale } from '@/lib/settings/settings';
import type { BillingService } from './billing';
import type { DatePickerService } from './datePicker';
import type { DeviceLockService } from './deviceLock';
import type { FileExchangeService } from './fileExchange';
import type { PlayHaptic } from './haptics';
import type { NetworkService } from './network';
import type { PrinterService } from './printer';
import type { ScreenPrivacyService } from './screenPrivacy';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { FileDirectory } from './storage/recoveryFiles';

/** Everything that the app needs from outside. An entry point passes one of these to `App`. */
export type Services = {
  appVersion: string;
  locale: DeviceLocale;
  getNow: () => Date;
  generateId: () => string;
  copyText: (text: string) => Promise<unknown>;
  playHaptic: PlayHaptic;
  storage: KeyValueStorage;
  recoveryDirectory: FileDirectory;
  billing: BillingService;
  network: NetworkService;
  datePicker: DatePickerService;
  fileExchange: FileExchangeService;
  printer: PrinterService;
  deviceLock: DeviceLockService;
  screenPrivacy: ScreenPrivacyService;
};
