import type { BackupError } from '@/lib/backup/parseBackup';
import { MAX_GA_DAYS } from '@/lib/dating/validateDating';
import type { InputError } from '@/lib/inputError';
import { MAX_NAME_LENGTH } from '@/lib/records/types';
import { joinDetails } from './formatter';
import type { I18n } from './i18n';

export type ErrorDescription = { message: string; detail?: string };

export function describeInputError(
  error: InputError,
  { t, formatGaRange }: I18n,
): ErrorDescription {
  const messages = t.inputErrors;
  switch (error.code) {
    case 'outOfObstetricRange':
      return {
        message: messages.outOfObstetricRange,
        detail: messages.obstetricRange(formatGaRange(0, MAX_GA_DAYS)),
      };
    case 'crlOutOfRange':
      return {
        message: messages.crlOutOfRange(error.min, error.max),
        detail: error.suggestsOtherBiometry ? t.dating.cautions.longCrl : undefined,
      };
    case 'numberOutOfRange':
      return { message: messages.numberOutOfRange(error.min, error.max) };
    case 'tooLong':
      return { message: messages.tooLong(error.maxLength) };
    default:
      return { message: messages[error.code] };
  }
}

/** `detail` names the record and the field, where the cause has them. */
export function describeBackupError(
  { cause, record, field }: BackupError,
  { t }: I18n,
): ErrorDescription {
  const position = record && t.backup.recordPositions[record.collection](record.index + 1);
  const patientName = record?.patientName?.slice(0, MAX_NAME_LENGTH);
  return { message: t.backup.causes[cause], detail: joinDetails(position, patientName, field) };
}
