export const FREE_PATIENT_LIMIT = 10;

export const GATED_ACTIONS = [
  'addPatient',
  'recordOutcome',
  'reopenPregnancy',
  'addPastPregnancy',
  'exportBackup',
  'importBackup',
] as const;

export type GatedAction = (typeof GATED_ACTIONS)[number];

/** Decides what a tier may do. Viewing, editing and deleting existing records is never gated. */
export function canPerformAction(
  action: GatedAction,
  { isPro, patientCount }: { isPro: boolean; patientCount: number },
): boolean {
  return isPro || (action === 'addPatient' && patientCount < FREE_PATIENT_LIMIT);
}
