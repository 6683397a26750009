import { addDays, type CalendarDate } from '@/lib/date/calendarDate';
import { createTimestamp } from '@/lib/date/timestamp';
import { calculateDueDate, type Dating, toGaDays } from '@/lib/dating/gestationalAge';
import { omitEmptyFields } from '@/lib/records/fieldValues';
import { toStoredDating } from '@/lib/records/storedDating';
import {
  type ClinicalRecords,
  MAX_NAME_LENGTH,
  OUTCOME_TYPES,
  type OutcomeType,
  type Patient,
  type Pregnancy,
} from '@/lib/records/types';

// Every person here is invented.

type Profile = {
  fullName: string;
  gaDays?: number;
  method?: 'ultrasound' | 'embryoTransfer';
  pastOutcome?: OutcomeType;
  notes?: string;
};

const DEMO_PROFILES: Profile[] = [
  { fullName: 'Lucía Ferrer Soto', gaDays: toGaDays(42, 1) },
  { fullName: 'Amara Okafor', gaDays: toGaDays(41, 1), pastOutcome: 'vaginal' },
  { fullName: 'María José Núñez', gaDays: toGaDays(38, 2), method: 'ultrasound' },
  { fullName: 'Hannah Lindqvist', gaDays: toGaDays(30, 4), notes: 'RhD negative.' },
  { fullName: 'Elena Vidal Ríos', gaDays: toGaDays(21, 5), pastOutcome: 'cesarean' },
  { fullName: 'Priya Raman', gaDays: toGaDays(16), method: 'ultrasound' },
  { fullName: 'Inés Carmona', gaDays: toGaDays(8, 6), method: 'embryoTransfer' },
  { fullName: 'Noor Haddad', pastOutcome: 'loss' },
];

const GIVEN_NAMES = [
  'Ana',
  'Beatriz',
  'Chloé',
  'Dalia',
  'Émilie',
  'Fátima',
  'Grace',
  'Irene',
  'Julia',
  'Keiko',
  'Laura',
  'María',
  'Nuria',
  'Olivia',
  'Paula',
  'Rocío',
  'Sofía',
  'Teresa',
  'Úrsula',
  'Valeria',
  'Ximena',
  'Zoe',
];
const SURNAMES = [
  'Álvarez',
  'Brown',
  'Castillo',
  'Díaz',
  'Evans',
  'Fernández',
  'García',
  'Herrera',
  'Ibáñez',
  'Jiménez',
  'Kim',
  'López',
  'Martín',
  'Muñoz',
  'Nguyen',
  'O’Brien',
  'Peña',
  'Quintero',
  'Ruiz',
  'Smith',
  'Torres',
  'Vargas',
  'Wilson',
];

function createDating({ method }: Profile, gaDays: number, today: CalendarDate): Dating {
  const lmpDate = addDays(today, -gaDays);
  if (method === 'embryoTransfer') {
    return { method, transferDate: addDays(lmpDate, 19), embryoAgeDays: 5 };
  }
  if (method === 'ultrasound') {
    const gaDaysAtScan = Math.min(gaDays, toGaDays(12));
    return { method, scanDate: addDays(lmpDate, gaDaysAtScan), gaDaysAtScan };
  }
  return { method: 'lmp', lmpDate };
}

/** UUID-shaped, so that file sizes and timings are realistic. */
export function createSyntheticId(kind: 'patient' | 'active' | 'closed', index: number): string {
  const group = { patient: '0000', active: '0001', closed: '0002' }[kind];
  return `00000000-${group}-4000-8000-${String(index).padStart(12, '0')}`;
}

function buildRecords(profiles: Profile[], today: CalendarDate): ClinicalRecords {
  const patients: Patient[] = [];
  const pregnancies: Pregnancy[] = [];
  profiles.forEach((profile, index) => {
    const { fullName, gaDays, pastOutcome, notes } = profile;
    const patientId = createSyntheticId('patient', index);
    const createdAt = createTimestamp(Date.parse(addDays(today, -7)) - index * 61_000);
    const timestamps = { createdAt, updatedAt: createdAt };
    const buildPregnancy = (status: Pregnancy['status'], dating: Dating): Pregnancy => ({
      id: createSyntheticId(status, index),
      patientId,
      status,
      ...toStoredDating(dating),
      eddDate: calculateDueDate(dating),
      ...timestamps,
    });

    const recordNumber = `HX-${String(417 + index * 29).padStart(4, '0')}`;
    const birthDate = addDays(today, -9000 - ((index * 907) % 6000));
    patients.push(
      omitEmptyFields({ id: patientId, fullName, recordNumber, birthDate, notes, ...timestamps }),
    );
    if (gaDays !== undefined) {
      pregnancies.push(buildPregnancy('active', createDating(profile, gaDays, today)));
    }
    if (pastOutcome) {
      const lmpDate = addDays(today, -900 - ((index * 105) % 1500));
      const outcomeDate = addDays(lmpDate, pastOutcome === 'loss' ? toGaDays(9) : toGaDays(39, 1));
      const pregnancy = buildPregnancy('closed', { method: 'lmp', lmpDate });
      pregnancies.push({ ...pregnancy, outcomeType: pastOutcome, outcomeDate });
    }
  });
  return { patients, pregnancies };
}

/** Eight patients who fill every band. */
export function createDemoClinic(today: CalendarDate): ClinicalRecords {
  return buildRecords(DEMO_PROFILES, today);
}

/** Names at the length limit, and a pregnancy that needs a review. */
export function createLongNameClinic(today: CalendarDate): ClinicalRecords {
  const profiles = [{ fullName: 'Adela Prado', gaDays: toGaDays(44, 4) }, ...DEMO_PROFILES];
  const surnames = ' de los Ángeles Fernández de Córdoba y Álvarez de Toledo'.repeat(3);
  return buildRecords(
    profiles.map((profile) => ({
      ...profile,
      fullName: `${profile.fullName}${surnames}`.slice(0, MAX_NAME_LENGTH).trim(),
    })),
    today,
  );
}

/** The same `seed` always gives the same clinic. */
export function generateClinic(patientCount: number, today: CalendarDate, seed = 1) {
  let state = seed;
  // The Park-Miller generator.
  function drawInteger(limit: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }
  const drawItem = <Item>(items: readonly Item[]) => items[drawInteger(items.length)];

  const profiles = Array.from({ length: patientCount }, (): Profile => ({
    fullName: [GIVEN_NAMES, SURNAMES, SURNAMES].map(drawItem).join(' '),
    gaDays: drawInteger(10) < 7 ? 28 + drawInteger(270) : undefined,
    method: drawInteger(3) === 0 ? 'ultrasound' : undefined,
    pastOutcome: drawInteger(2) === 0 ? drawItem(OUTCOME_TYPES) : undefined,
    notes: drawInteger(4) === 0 ? 'Control prenatal sin incidencias. Próxima revisión.' : undefined,
  }));
  return buildRecords(profiles, today);
}
