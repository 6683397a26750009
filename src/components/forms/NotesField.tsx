import { useI18n } from '@/context/I18nContext';
import type { InputError } from '@/lib/inputError';
import { TextField } from '../ui/TextField';

type NotesFieldProps = {
  value: string;
  onChange: (notes: string) => void;
  error: InputError | undefined;
};

export function NotesField({ value, onChange, error }: NotesFieldProps) {
  const { t } = useI18n();
  return (
    <TextField
      label={t.common.notes}
      placeholder={t.common.optional}
      multiline
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}
