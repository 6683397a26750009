import { estimateGaDaysFromCrl } from '../dating/crownRumpLength';
import { calculateDatingStart, type Dating } from '../dating/gestationalAge';
import type { DatingOrigin, StoredDating } from './types';

/**
 * Format version 1 knows only LMP and ultrasound dating. Other methods are stored as the
 * equivalent LMP, so that a reader that ignores `datingOrigin` reaches the same EDD.
 */
export function toStoredDating(dating: Dating): StoredDating {
  if (dating.method === 'ultrasound') {
    return {
      datingMethod: 'ultrasound',
      usScanDate: dating.scanDate,
      usGaDaysAtScan: dating.gaDaysAtScan,
      ...(dating.crl && { datingOrigin: { method: 'crl', ...dating.crl } }),
    };
  }
  return {
    datingMethod: 'lmp',
    lmpDate: calculateDatingStart(dating),
    ...(dating.method !== 'lmp' && { datingOrigin: dating }),
  };
}

/** The dating as it was entered. An equivalent LMP is never returned as a real one. */
export function getDating(stored: StoredDating): Dating {
  const origin = stored.datingOrigin;
  if (stored.datingMethod === 'lmp') {
    return origin && origin.method !== 'crl' ? origin : { method: 'lmp', lmpDate: stored.lmpDate };
  }
  return {
    method: 'ultrasound',
    scanDate: stored.usScanDate,
    gaDaysAtScan: stored.usGaDaysAtScan,
    crl: origin?.method === 'crl' ? { crlMm: origin.crlMm, formula: origin.formula } : undefined,
  };
}

/** False when another program changed the dating fields and left `origin` behind. */
export function matchesOrigin(stored: StoredDating, origin: DatingOrigin): boolean {
  if (origin.method !== 'crl') {
    return stored.datingMethod === 'lmp' && stored.lmpDate === calculateDatingStart(origin);
  }
  const estimate = estimateGaDaysFromCrl(origin.crlMm, origin.formula);
  return (
    stored.datingMethod === 'ultrasound' && estimate.ok && estimate.value === stored.usGaDaysAtScan
  );
}
