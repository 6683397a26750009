import { act, fireEvent, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Platform, Pressable } from 'react-native';
import { AppProviders } from '@/context/AppProviders';
import { createRecordStore } from '@/services/storage/recordStore';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createMemoryDirectory } from '../../dev/memoryStorage';
import { createIdGenerator, encodeText, NOW } from './records';
import { createAndroidDevice, createIosDevice } from './storageDoubles';

export { screen };

export const PRO = { isPro: true, expiresAt: '2026-01-15T18:00:00.000Z' };
export const LAPSED = { isPro: false, expiresAt: '2025-01-15T18:00:00.000Z' };

const DEFAULT_SETTINGS = { language: 'en', dateFormat: 'dmy', disclaimerAccepted: true };
const generateId = createIdGenerator();

/** Runs pending promises, and the timers of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function emitKeyboardEvent(change) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Long enough for a sheet to finish closing. */
const TRANSITION_MS = 300;

function createUser() {
  const events = userEvent.setup();
  const pressRole = (role) => async (name) => {
    await events.press(screen.getByRole(role, { name }));
    await advanceTime(TRANSITION_MS);
  };
  return {
    events,
    press: pressRole('button'),
    choose: pressRole('radio'),
    openTab: pressRole('tab'),
    toggle: pressRole('switch'),
    /** Types key by key over the field's text, as if it were selected, and leaves the field. */
    async type(label, text, options = {}) {
      fireEvent.changeText(screen.getByLabelText(label), '');
      await events.type(screen.getByLabelText(label), text, options);
    },
    paste: (label, text) => events.paste(screen.getByLabelText(label), text),
  };
}

/** Android's dialog resolves with `pickedDate`. The iOS calendar reports it when pressed. */
function createFakeDatePicker(phone) {
  if (Platform.OS === 'android') return { kind: 'dialog', pickDate: async () => phone.pickedDate };
  function InlineCalendar({ onChange }) {
    return <Pressable role="button" aria-label="Day" onPress={() => onChange(phone.pickedDate)} />;
  }
  return { kind: 'inline', InlineCalendar };
}

function createServices(phone, storage) {
  return {
    appVersion: '1.0.0',
    locale: phone.locale,
    getNow: () => new Date(),
    generateId,
    copyText: jest.fn(async () => true),
    playHaptic: jest.fn(),
    storage,
    recoveryDirectory: createMemoryDirectory(phone.recoveryFiles),
    billing: phone.billing,
    network: { isOffline: async () => phone.isOffline },
    datePicker: createFakeDatePicker(phone),
    fileExchange: {
      shareJsonFile: async (fileName, text) => {
        phone.sharedFile = { fileName, bytes: encodeText(text) };
      },
      pickFile: async () => phone.pickedFile,
      removeExpiredFiles: jest.fn(async () => {}),
    },
    printer: { printHtml: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    deviceLock: {
      isEnrolled: async () => phone.hasPasscode,
      authenticate: async () => phone.acceptsAuthentication,
    },
    screenPrivacy: { setProtected: jest.fn(async () => {}) },
  };
}

/** A phone's lasting state. `settings: null` is a fresh install. Tests may change its fields. */
export async function createPhone(options = {}) {
  const {
    records,
    settings = {},
    entitlement,
    now = NOW,
    billingMode,
    rawValues,
    ...fields
  } = options;
  jest.useFakeTimers({ now: new Date(now) });
  const device = Platform.OS === 'ios' ? createIosDevice() : createAndroidDevice();
  const store = createRecordStore({ storage: device.launch(), generateId });
  if (records) await store.updateRecords(() => records);
  if (settings) await store.writePreference('settings', { ...DEFAULT_SETTINGS, ...settings });
  if (entitlement)
    await store.writePreference('entitlement', { ...entitlement, lastCheckedAt: now });
  if (rawValues) await device.launch().multiSet(Object.entries(rawValues));

  const getNow = () => new Date();
  return {
    device,
    billing: createFakeBilling({ getNow, entitlement, mode: billingMode, slowDelayMs: 10_000 }),
    recoveryFiles: new Map(),
    locale: { languageCode: 'en', regionCode: 'GB' },
    isOffline: false,
    hasPasscode: true,
    acceptsAuthentication: true,
    pickedFile: { status: 'cancelled' },
    ...fields,
    /** What a restart would load. */
    readRecords: async () =>
      (await createRecordStore({ storage: device.launch(), generateId }).loadRecords()).records,
  };
}

/** Cold-starts the real routes on `phone`. */
export async function launchApp(phone, path = '/', storageOptions = {}) {
  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const services = createServices(phone, phone.device.launch(storageOptions));
  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(TRANSITION_MS);

  return {
    phone,
    services,
    user: createUser(),
    getPathname: view.getPathname,
    async setAppState(appState) {
      act(() => appStateListeners.forEach((listener) => listener(appState)));
      await advanceTime();
    },
    restart(nextPath) {
      view.unmount();
      return launchApp(phone, nextPath);
    },
  };
}

export async function renderApp(path, phoneOptions) {
  return launchApp(await createPhone(phoneOptions), path);
}

export function selectFile(phone, bytes) {
  phone.pickedFile = { status: 'read', bytes };
}

/** The screen's headings and patient rows, in reading order. */
export function listOutline() {
  return screen
    .getAllByRole(/heading|button/)
    .map(({ props }) =>
      props.role === 'heading'
        ? props.children
        : props.accessibilityActions && props.accessibilityLabel,
    )
    .filter(Boolean);
}
