import { useI18n } from '@/context/I18nContext';
import { joinDetails } from '@/i18n/formatter';
import type { RedatingChoice } from '@/lib/dating/datingDraft';
import { calculateDueDate, type Dating } from '@/lib/dating/gestationalAge';
import {
  calculateGaDaysByLmp,
  compareLmpWithScan,
  type LmpAndScan,
  needsGrowthCaution,
} from '@/lib/dating/redating';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { type Choice, ChoiceCards } from '../ui/ChoiceCards';
import { Column, SpreadRow } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Caption, Text } from '../ui/Text';
import type { DatingInputProps } from './ScanFields';

/** Shows both due dates and the guideline's view. Neither is preselected. */
export function RedatingCard(props: DatingInputProps & { comparison: LmpAndScan }) {
  const { comparison, draft, errors, onChange } = props;
  const { t, formatDate, formatGa } = useI18n();
  const { differenceDays, thresholdDays, exceedsThreshold } = compareLmpWithScan(comparison);

  function createChoice(value: RedatingChoice, dating: Dating): Choice<RedatingChoice> {
    const isSupported = exceedsThreshold === (value === 'scan');
    const dueDate = t.ga.edd(formatDate(calculateDueDate(dating)));
    const description = joinDetails(dueDate, isSupported && t.redating.supported);
    return { value, title: t.redating.choices[value], description };
  }

  return (
    <Card borderColor={exceedsThreshold ? 'warning' : undefined}>
      <Column gap="xs">
        <SpreadRow>
          <Text variant="bodyBold">{t.redating.difference(differenceDays)}</Text>
          <Badge
            label={exceedsThreshold ? t.redating.aboveThreshold : t.redating.withinThreshold}
            color={exceedsThreshold ? 'warning' : 'primary'}
          />
        </SpreadRow>
        <Caption>
          {t.redating.threshold(thresholdDays, formatGa(calculateGaDaysByLmp(comparison)))}
        </Caption>
      </Column>
      {needsGrowthCaution(comparison) && <Notice>{t.redating.growthCaution}</Notice>}
      <ChoiceCards
        label={t.redating.choice}
        choices={[
          createChoice('lmp', { method: 'lmp', ...comparison }),
          createChoice('scan', { method: 'ultrasound', ...comparison }),
        ]}
        selectedValue={draft.redatingChoice}
        error={errors.redatingChoice}
        onChange={(redatingChoice) => onChange({ redatingChoice })}
      />
    </Card>
  );
}
