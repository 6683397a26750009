import { useI18n } from '@/context/I18nContext';
import { KEY_DATE_WINDOWS } from '@/lib/dating/keyDates';
import { REDATING_RULES } from '@/lib/dating/redating';
import { ListCard } from '../ui/Card';
import { InfoRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BackBar, ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { Caption } from '../ui/Text';

type RuleSectionProps = { title: string; source?: string; rules: { name: string; rule: string }[] };

function RuleSection({ title, source, rules }: RuleSectionProps) {
  return (
    <>
      <SectionTitle title={title} />
      {source && <Caption>{source}</Caption>}
      <ListCard>
        {rules.map(({ name, rule }) => (
          <InfoRow key={name} title={name} subtitle={rule} isEmphasized />
        ))}
      </ListCard>
    </>
  );
}

export function MethodsScreen() {
  const { t, formatGaRange } = useI18n();
  const { methods, keyDates } = t;
  const redatingRules = REDATING_RULES.map(({ startGaDays, thresholdDays }, index) => {
    const nextRule = REDATING_RULES[index + 1];
    const name = formatGaRange(startGaDays, nextRule && nextRule.startGaDays - 1);
    return { name, rule: methods.moreThan(thresholdDays) };
  });
  const windowRules = KEY_DATE_WINDOWS.map(({ id, startGaDays, endGaDays }) => ({
    name: keyDates.names[id],
    rule: formatGaRange(startGaDays, endGaDays),
  }));

  return (
    <Screen>
      <BackBar />
      <ScreenHeader title={methods.title} subtitle={methods.intro} />
      <RuleSection title={methods.datingTitle} rules={methods.dating} />
      <RuleSection title={methods.crlTitle} rules={methods.crl} />
      <RuleSection title={methods.redatingTitle} source={methods.redating} rules={redatingRules} />
      <Notice>{`${t.dating.cautions.lateScan} ${t.redating.growthCaution}`}</Notice>
      <RuleSection
        title={keyDates.title}
        source={`${methods.keyDates} ${keyDates.protocolNote}`}
        rules={windowRules}
      />
    </Screen>
  );
}
