import type { InputError } from '../inputError';
import { createFailure, createSuccess, type Result } from '../result';

export const CRL_FORMULAS = ['robinson', 'intergrowth'] as const;
export type CrlFormula = (typeof CRL_FORMULAS)[number];
export type CrlMeasurement = { crlMm: number; formula: CrlFormula };

export const CRL_RANGES_MM: Record<CrlFormula, { min: number; max: number }> = {
  robinson: { min: 5, max: 84 },
  intergrowth: { min: 15, max: 95 },
};

/** Above this length ACOG advises dating by other biometry. */
export const MAX_RELIABLE_CRL_MM = 84;

const EQUATIONS: Record<CrlFormula, (crlMm: number) => number> = {
  // Robinson and Fleming (1975), corrected.
  robinson: (crlMm) => 8.052 * Math.sqrt(1.037 * crlMm) + 23.73,
  // INTERGROWTH-21st, Papageorghiou et al. (2014).
  intergrowth: (crlMm) => 40.9041 + 3.21585 * Math.sqrt(crlMm) + 0.348956 * crlMm,
};

const DECIMAL_PATTERN = /^\d+[.,]?\d*$/;

/** Accepts a decimal comma or point. Other text gives `NaN`, which is outside every range. */
export function parseCrlMm(text: string): number {
  const input = text.trim();
  return DECIMAL_PATTERN.test(input) ? Number(input.replace(',', '.')) : NaN;
}

export function estimateGaDaysFromCrl(
  crlMm: number,
  formula: CrlFormula,
): Result<number, InputError> {
  const { min, max } = CRL_RANGES_MM[formula];
  if (crlMm >= min && crlMm <= max) return createSuccess(Math.round(EQUATIONS[formula](crlMm)));
  const suggestsOtherBiometry = crlMm > MAX_RELIABLE_CRL_MM;
  return createFailure({ code: 'crlOutOfRange', min, max, suggestsOtherBiometry });
}
