import { readFileSync } from 'node:fs';
import path from 'node:path';
import { calculateDueDate } from '@/lib/dating/gestationalAge';
import { getDating } from '@/lib/records/storedDating';

export const TODAY = '2025-03-02';
export const NOW = '2025-03-02T16:00:00.000Z';
export const EARLIER = '2025-02-01T10:00:00.000Z';
export const LATER = '2025-02-20T10:00:00.000Z';

export function createPatient(fields = {}) {
  return { id: 'p1', fullName: 'Ana Ruiz', createdAt: EARLIER, updatedAt: EARLIER, ...fields };
}

/** By default active, at 21w 5d on `TODAY`, with EDD 2025-07-08. */
export function createPregnancy(fields = {}) {
  const dating = fields.usScanDate
    ? { datingMethod: 'ultrasound' }
    : { datingMethod: 'lmp', lmpDate: '2024-10-01' };
  const pregnancy = {
    id: 'g1',
    patientId: 'p1',
    status: 'active',
    ...dating,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...fields,
  };
  return { eddDate: calculateDueDate(getDating(pregnancy)), ...pregnancy };
}

/** A caesarean on 2022-04-19, at 39w 1d. */
export function createClosedPregnancy(fields = {}) {
  return createPregnancy({
    id: 'g0',
    status: 'closed',
    lmpDate: '2021-07-19',
    outcomeType: 'cesarean',
    outcomeDate: '2022-04-19',
    ...fields,
  });
}

/** One patient, `p1`, with the given pregnancies. */
export function createRecords(...pregnancies) {
  return { patients: [createPatient()], pregnancies };
}

/** `Patient 1` to `Patient <patientCount>`, each with an active pregnancy. */
export function createClinic(patientCount, notes) {
  const numbers = Array.from({ length: patientCount }, (_, index) => index + 1);
  const notesField = notes && { notes };
  return {
    patients: numbers.map((number) =>
      createPatient({ id: `p${number}`, fullName: `Patient ${number}`, ...notesField }),
    ),
    pregnancies: numbers.map((number) =>
      createPregnancy({ id: `g${number}`, patientId: `p${number}`, ...notesField }),
    ),
  };
}

export function createIdGenerator(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

export function createContext(fields = {}) {
  return { now: NOW, today: TODAY, isPro: true, generateId: createIdGenerator(), ...fields };
}

export function encodeText(text) {
  return new Uint8Array(Buffer.from(text));
}

export function encodeBackup(fields) {
  const envelope = { formatVersion: 1, source: 'desktop', exportedAt: '2025-02-28T18:00:00Z' };
  return encodeText(JSON.stringify({ ...envelope, patients: [], pregnancies: [], ...fields }));
}

export function readFixture(relativePath) {
  return new Uint8Array(readFileSync(path.join('tests/fixtures', relativePath)));
}
