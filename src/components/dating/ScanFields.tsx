import { useI18n } from '@/context/I18nContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { CRL_FORMULAS, CRL_RANGES_MM } from '@/lib/dating/crownRumpLength';
import type { DatingDraft } from '@/lib/dating/datingDraft';
import { type DatingEvaluation, readScanAge } from '@/lib/dating/evaluateDatingDraft';
import { Button, LinkButton } from '../ui/Button';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { GaFields } from './GaFields';

export type DatingInputProps = {
  draft: DatingDraft;
  errors: DatingEvaluation['errors'];
  onChange: (changes: Partial<DatingDraft>) => void;
};

function CrlFields({ draft, errors, onChange }: DatingInputProps) {
  const { t, formatGa } = useI18n();
  const isNarrow = useIsNarrowLayout();
  const weeksAction = { label: t.dating.useWeeks, onPress: () => onChange({ scanMeasure: 'ga' }) };
  const { gaDays } = readScanAge(draft);
  const { min, max } = CRL_RANGES_MM[draft.crlFormula];
  return (
    <Column gap="sm">
      <TextField
        label={t.dating.crl}
        value={draft.crlText}
        placeholder={`${min} – ${max}`}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={(crlText) => onChange({ crlText })}
        hint={gaDays === undefined ? '' : t.dating.gaAtScan(formatGa(gaDays))}
        error={errors.crl}
        trailing={!isNarrow && <Button variant="text" {...weeksAction} />}
      />
      {isNarrow && <LinkButton icon="calendar-number-outline" {...weeksAction} />}
      <SegmentedControl
        label={t.dating.formula}
        values={CRL_FORMULAS}
        selectedValue={draft.crlFormula}
        getLabel={(formula) => t.dating.formulas[formula]}
        onChange={(crlFormula) => onChange({ crlFormula })}
      />
    </Column>
  );
}

/** The age at the scan, as weeks and days or as a crown-rump length. */
export function ScanFields(props: DatingInputProps) {
  const { draft, errors, onChange } = props;
  const { t } = useI18n();
  const isNarrow = useIsNarrowLayout();
  if (draft.scanMeasure === 'crl') return <CrlFields {...props} />;

  const crlAction = {
    label: t.dating.useCrl,
    onPress: () => onChange({ scanMeasure: 'crl' }),
  };
  return (
    <Column>
      <GaFields
        entry={draft.gaAtScan}
        errors={errors}
        onChange={(gaAtScan) => onChange({ gaAtScan })}
      >
        {!isNarrow && <Button variant="secondary" {...crlAction} />}
      </GaFields>
      {isNarrow && <LinkButton icon="resize-outline" {...crlAction} />}
    </Column>
  );
}
