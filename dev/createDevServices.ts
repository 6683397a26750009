import { serializeBackup } from '@/lib/backup/backupFormat';
import { type CalendarDate, MS_PER_DAY, toLocalDate, toLocalNoon } from '@/lib/date/calendarDate';
import { createTimestamp } from '@/lib/date/timestamp';
import { FREE_PATIENT_LIMIT } from '@/lib/entitlement/access';
import type { Entitlement } from '@/lib/entitlement/plan';
import { type ClinicalRecords, EMPTY_RECORDS } from '@/lib/records/types';
import { createDefaultSettings, type Settings } from '@/lib/settings/settings';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { Platform } from 'react-native';
import { createBrowserServices } from './browserServices';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createMemoryDirectory, createMemoryStorage } from './memoryStorage';
import type { Scenario } from './scenario';
import { createDemoClinic, createLongNameClinic, generateClinic } from './syntheticClinic';

const EXPIRY_OFFSET_DAYS = { pro: 200, grace: -1, lapsed: -20 };

function createEntitlement({ plan }: Scenario, now: Date): Entitlement {
  if (plan === 'free') return { isPro: false };
  const expiresAt = createTimestamp(now.getTime() + EXPIRY_OFFSET_DAYS[plan] * MS_PER_DAY);
  return { isPro: plan !== 'lapsed', expiresAt };
}

function createClinic({ clinic }: Scenario, today: CalendarDate): ClinicalRecords {
  if (clinic === 'empty') return EMPTY_RECORDS;
  if (clinic === 'demo') return createDemoClinic(today);
  if (clinic === 'longNames') return createLongNameClinic(today);
  return generateClinic(clinic === 'limit' ? FREE_PATIENT_LIMIT : Number(clinic), today);
}

/** Stands in for the storage, so that a synthetic clinic never mixes with the device's records. */
function createClinicServices(scenario: Scenario, services: Services): Partial<Services> {
  const { problem } = scenario;
  const now = services.getNow();
  const records = createClinic(scenario, toLocalDate(now));
  const defaults = createDefaultSettings(services.locale);
  const settings: Settings = {
    ...defaults,
    language: scenario.language ?? defaults.language,
    appearance: scenario.appearance ?? defaults.appearance,
    disclaimerAccepted: true,
    appLockEnabled: problem === 'locked',
    unexportedSince:
      problem === 'unexported' ? createTimestamp(now.getTime() - 40 * MS_PER_DAY) : undefined,
  };
  const entitlement = { ...createEntitlement(scenario, now), lastCheckedAt: now };
  const values = { settings, entitlement, ...(problem !== 'wiped' && records) };
  const texts = new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
  if (problem === 'corrupt') texts.set('pregnancies', '[{"id":');

  const files = new Map<string, string>();
  if (problem === 'wiped')
    files.set('current-1.json', serializeBackup(records, createTimestamp(now)));

  const storage = createMemoryStorage(texts);
  if (problem === 'diskFull') storage.multiSet = () => Promise.reject(new Error('Disk is full.'));
  return { storage, recoveryDirectory: createMemoryDirectory(files) };
}

/** Makes the new-patient form throw while it renders, which shows the error boundary. */
function throwSimulatedCrash(): never {
  throw new Error('Simulated crash: problem=crash.');
}

export function createDevServices(scenario: Scenario): Services & { billing: FakeBilling } {
  const { today, problem } = scenario;
  const services: Services = {
    ...createDeviceServices(),
    ...(Platform.OS === 'web' && createBrowserServices()),
    ...(today !== '' && { getNow: () => toLocalNoon(today) }),
    ...(problem === 'crash' && { generateId: throwSimulatedCrash }),
  };
  const { getNow } = services;
  const entitlement = createEntitlement(scenario, getNow());
  return {
    ...services,
    ...(scenario.clinic !== 'device' && createClinicServices(scenario, services)),
    billing: createFakeBilling({ getNow, entitlement, mode: scenario.billing }),
  };
}
