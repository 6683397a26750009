import { useEntitlement } from '@/context/EntitlementContext';
import { useI18n } from '@/context/I18nContext';
import { useShowToast } from '@/context/OverlayContext';
import { useRecords } from '@/context/RecordsContext';
import { useBillingRequests } from '@/hooks/useBillingRequests';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { openPaywall } from '@/hooks/useProGate';
import { FREE_PATIENT_LIMIT } from '@/lib/entitlement/access';
import { calculateGraceEnd } from '@/lib/entitlement/plan';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { AdaptiveRow, Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Caption, Text } from '../ui/Text';
import { useDialogs } from '../ui/useDialogs';

function usePlanDescription(): string {
  const { t, formatTimestamp } = useI18n();
  const { plan, expiresAt } = useEntitlement();
  const patientCount = useRecords().records.patients.length;
  if (plan === 'free') return t.patients.limit(patientCount, FREE_PATIENT_LIMIT);
  if (!expiresAt) return t.plan.active;
  if (plan === 'grace') return t.plan.graceUntil(formatTimestamp(calculateGraceEnd(expiresAt)));
  const expiryDate = formatTimestamp(expiresAt);
  return plan === 'pro' ? t.plan.activeUntil(expiryDate) : t.plan.endedOn(expiryDate);
}

export function PlanCard() {
  const { t } = useI18n();
  const { plan, isPro } = useEntitlement();
  const description = usePlanDescription();
  const { restorePurchases } = useBillingRequests();
  const { isRunning, runTask } = useExclusiveTask();
  const { showMessage } = useDialogs();
  const showToast = useShowToast();

  async function restorePro() {
    const problem = await restorePurchases();
    if (problem)
      await showMessage({ title: t.paywall.restore, message: t.paywall.problems[problem] });
    else showToast(t.paywall.restored);
  }

  return (
    <Card borderColor={plan === 'grace' || plan === 'lapsed' ? 'warning' : 'primary'}>
      <Row gap="md">
        <Logo size={44} />
        <Column isFlexible>
          <Text variant="bodyBold">{t.plan.titles[plan]}</Text>
          <Caption>{description}</Caption>
        </Column>
      </Row>
      {plan !== 'pro' && (
        <AdaptiveRow>
          {!isPro && <Button label={t.plan.subscribe} onPress={() => openPaywall()} />}
          <Button
            variant="secondary"
            label={t.plan.restore}
            isLoading={isRunning}
            onPress={() => runTask(restorePro)}
          />
        </AdaptiveRow>
      )}
    </Card>
  );
}
