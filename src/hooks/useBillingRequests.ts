import { useEntitlement } from '@/context/EntitlementContext';
import { useServices } from '@/context/ServicesContext';
import type { Entitlement } from '@/lib/entitlement/plan';
import { type BillingErrorCode, getBillingErrorCode } from '@/services/billing';

export type BillingProblem = BillingErrorCode | 'nothingToRestore' | 'notConfirmed';

/** Each request resolves with `undefined` once Pro is granted. A problem changes no state. */
export function useBillingRequests() {
  const { billing } = useServices();
  const { applyEntitlement } = useEntitlement();

  async function requestPro(
    sendRequest: () => Promise<Entitlement>,
    problemWithoutPro: BillingProblem,
  ): Promise<BillingProblem | undefined> {
    try {
      const entitlement = await sendRequest();
      if (!entitlement.isPro) return problemWithoutPro;
      applyEntitlement(entitlement);
      return undefined;
    } catch (error) {
      return getBillingErrorCode(error);
    }
  }

  return {
    purchaseOffer: (offerId: string) => requestPro(() => billing.purchase(offerId), 'notConfirmed'),
    restorePurchases: () => requestPro(() => billing.restore(), 'nothingToRestore'),
  };
}
