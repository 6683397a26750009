import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import type { GaEntry, GaEntryState } from '@/lib/dating/gaEntry';
import { FieldError } from '../ui/FieldError';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';

type GaFieldsProps = PropsWithChildren<{
  entry: GaEntry;
  errors: GaEntryState['errors'];
  onChange: (entry: GaEntry) => void;
}>;

const UNITS = ['weeks', 'days'] as const;

/** `children` sits at the end of the row. */
export function GaFields({ entry, errors, onChange, children }: GaFieldsProps) {
  const { t } = useI18n();
  const error = errors.weeks ?? errors.days;
  return (
    <Column gap="xs">
      <Row style={styles.row}>
        {UNITS.map((unit) => (
          <Column key={unit} isFlexible>
            <TextField
              label={t.ga[unit]}
              value={entry[unit]}
              placeholder={unit === 'days' ? '0' : undefined}
              inputMode="numeric"
              selectTextOnFocus
              tone={errors[unit] && 'error'}
              onChangeText={(text) => onChange({ ...entry, [unit]: text })}
            />
          </Column>
        ))}
        {children}
      </Row>
      {error && <FieldError error={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end', gap: 10 } });
