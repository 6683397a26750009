import * as fc from 'fast-check';
import { serializeBackup } from '@/lib/backup/backupFormat';
import { importRecords } from '@/lib/backup/importOperations';
import { mergeRecords } from '@/lib/backup/mergeRecords';
import { parseBackup } from '@/lib/backup/parseBackup';
import {
  anyOperation,
  anyRecords,
  applyOperations,
  createStepsArbitrary,
} from '../../../support/arbitraries';
import { encodeText, NOW } from '../../../support/records';

const OPTIONAL_FIELDS = ['datingOrigin', 'previousEddDate', 'eddChangedOn'];

const anyMerge = fc
  .tuple(anyRecords, fc.subarray(['p1', 'p2', 'p3']))
  .map(([imported, ids]) =>
    importRecords(imported, { mode: 'merge', keepImportedPatientIds: new Set(ids) }),
  );
const anyHistory = createStepsArbitrary(fc.oneof({ weight: 4, arbitrary: anyOperation }, anyMerge));

test('export and then import gives the same records', () => {
  fc.assert(
    fc.property(anyRecords, (records) => {
      const { patients, pregnancies } = parseBackup(
        encodeText(serializeBackup(records, NOW)),
      ).value;
      expect({ patients, pregnancies }).toEqual(records);
    }),
  );
});

test('with the optional fields stripped, every pregnancy keeps its EDD', () => {
  fc.assert(
    fc.property(anyRecords, (records) => {
      const text = JSON.stringify(JSON.parse(serializeBackup(records, NOW)), (key, value) =>
        OPTIONAL_FIELDS.includes(key) ? undefined : value,
      );
      const listDueDates = ({ pregnancies }) => pregnancies.map(({ eddDate }) => eddDate);
      expect(listDueDates(parseBackup(encodeText(text)).value)).toEqual(listDueDates(records));
    }),
  );
});

test('merging a file twice equals merging it once', () => {
  fc.assert(
    fc.property(anyRecords, anyRecords, (local, imported) => {
      const { records } = mergeRecords(local, imported);
      expect(mergeRecords(records, imported).records).toEqual(records);
    }),
  );
});

test('no sequence of operations gives a patient two active pregnancies', () => {
  fc.assert(
    fc.property(anyHistory, (steps) => {
      const patientIds = applyOperations(steps)
        .pregnancies.filter(({ status }) => status === 'active')
        .map(({ patientId }) => patientId);
      expect(patientIds).toEqual([...new Set(patientIds)]);
    }),
  );
});

test('no sequence of operations leaves a pregnancy without its patient', () => {
  fc.assert(
    fc.property(anyHistory, (steps) => {
      const { patients, pregnancies } = applyOperations(steps);
      const orphans = pregnancies.filter(
        ({ patientId }) => !patients.some(({ id }) => id === patientId),
      );
      expect(orphans).toEqual([]);
    }),
  );
});
