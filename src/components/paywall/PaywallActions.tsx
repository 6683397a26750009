import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { type BillingProblem, useBillingRequests } from '@/hooks/useBillingRequests';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

type RequestName = 'purchase' | 'restore';

type PaywallActionsProps = {
  /** Absent until the offers have loaded. */
  offerId: string | undefined;
  hasLoadFailed: boolean;
  onRetry: () => void;
};

/** Subscribe and Restore, under the result of the last attempt. */
export function PaywallActions({ offerId, hasLoadFailed, onRetry }: PaywallActionsProps) {
  const { t } = useI18n();
  const { playHaptic } = useServices();
  const { purchaseOffer, restorePurchases } = useBillingRequests();
  const [pendingRequest, setPendingRequest] = useState<RequestName>();
  const [problem, setProblem] = useState<BillingProblem>();

  async function trackRequest(name: RequestName, request: Promise<BillingProblem | undefined>) {
    setProblem(undefined);
    setPendingRequest(name);
    const requestProblem = await request;
    playHaptic(requestProblem ? 'error' : 'success');
    setPendingRequest(undefined);
    setProblem(requestProblem);
  }

  return (
    <>
      {problem && (
        <Notice tone={problem === 'cancelled' ? 'primary' : 'error'}>
          {t.paywall.problems[problem]}
        </Notice>
      )}
      {hasLoadFailed && !problem && <Notice tone="error">{t.paywall.loadFailed}</Notice>}
      {hasLoadFailed ? (
        <Button label={t.common.retry} icon="refresh" onPress={onRetry} />
      ) : (
        <Button
          label={t.plan.subscribe}
          isDisabled={!offerId || pendingRequest === 'restore'}
          isLoading={pendingRequest === 'purchase'}
          onPress={() => offerId && trackRequest('purchase', purchaseOffer(offerId))}
        />
      )}
      <Button
        variant="text"
        label={t.paywall.restore}
        isDisabled={pendingRequest === 'purchase'}
        isLoading={pendingRequest === 'restore'}
        onPress={() => trackRequest('restore', restorePurchases())}
      />
    </>
  );
}
