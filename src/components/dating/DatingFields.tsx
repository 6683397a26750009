import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { EMPTY_DATE_ENTRY } from '@/lib/date/dateEntry';
import { DATING_METHODS, EMBRYO_AGES_DAYS } from '@/lib/dating/gestationalAge';
import { getMinInferredDatingDate } from '@/lib/dating/validateDating';
import { SPACING } from '@/theme/metrics';
import { LinkButton } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { AdaptiveRow, Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { type DatingInputProps, ScanFields } from './ScanFields';

type DatingFieldsProps = DatingInputProps & {
  /** Shown beside the method's date. */
  companionField?: ReactNode;
  /** A closed pregnancy can be of any year, so none is inferred. */
  isClosedPregnancy?: boolean;
  /** Only the scan is entered, to be compared with the draft's fixed LMP. */
  isScanComparison?: boolean;
};

function ComparisonLmpField({ draft, errors, onChange }: DatingInputProps) {
  const { t } = useI18n();
  const today = useToday();
  const { comparisonLmp } = draft;
  const toggleField = () =>
    onChange({
      comparisonLmp: comparisonLmp ? undefined : EMPTY_DATE_ENTRY,
      redatingChoice: undefined,
    });

  return (
    <Column>
      {comparisonLmp && (
        <DateField
          label={t.redating.lmp}
          entry={comparisonLmp}
          error={errors.comparisonLmp}
          minInferredDate={getMinInferredDatingDate('lmp', today)}
          onChange={(entry) => onChange({ comparisonLmp: entry })}
        />
      )}
      <Column style={styles.link}>
        <LinkButton
          icon={comparisonLmp ? 'remove-circle-outline' : 'git-compare-outline'}
          label={comparisonLmp ? t.redating.removeLmp : t.redating.addLmp}
          onPress={toggleField}
        />
      </Column>
    </Column>
  );
}

/** The one dating form, shared by the calculator and by the patient and pregnancy forms. */
export function DatingFields(props: DatingFieldsProps) {
  const { companionField, isClosedPregnancy, isScanComparison, ...inputProps } = props;
  const { draft, errors, onChange } = inputProps;
  const { method } = draft;
  const { t } = useI18n();
  const today = useToday();

  return (
    <Column gap="md">
      {!isScanComparison && (
        <SegmentedControl
          label={t.dating.method}
          isLabelHidden
          values={DATING_METHODS}
          selectedValue={method}
          getLabel={(value) => t.dating.methods[value]}
          onChange={(value) => onChange({ method: value })}
        />
      )}
      <AdaptiveRow>
        <DateField
          key={method}
          label={t.dating.dateLabels[method]}
          entry={draft.dates[method]}
          error={errors.date}
          allowsFuture={method === 'knownDueDate'}
          minInferredDate={isClosedPregnancy ? undefined : getMinInferredDatingDate(method, today)}
          onChange={(entry) => onChange({ dates: { ...draft.dates, [method]: entry } })}
        />
        {companionField}
      </AdaptiveRow>
      {method === 'ultrasound' && <ScanFields {...inputProps} />}
      {method === 'ultrasound' && !isScanComparison && !isClosedPregnancy && (
        <ComparisonLmpField {...inputProps} />
      )}
      {method === 'embryoTransfer' && (
        <SegmentedControl
          label={t.dating.embryoAge}
          values={EMBRYO_AGES_DAYS}
          selectedValue={draft.embryoAgeDays}
          getLabel={t.dating.embryoDay}
          onChange={(embryoAgeDays) => onChange({ embryoAgeDays })}
        />
      )}
    </Column>
  );
}

// The link's touch target already has blank space above and below its text.
const styles = StyleSheet.create({ link: { marginVertical: -SPACING.sm } });
