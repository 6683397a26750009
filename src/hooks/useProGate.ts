import { router } from 'expo-router';
import { useEntitlement } from '@/context/EntitlementContext';
import { useRecords } from '@/context/RecordsContext';
import { canPerformAction, GATED_ACTIONS, type GatedAction } from '@/lib/entitlement/access';

export const PAYWALL_REASONS = [...GATED_ACTIONS, 'viewHistory'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** After a purchase the Paywall goes on to `nextPath`, or else back to the screen below it. */
export function openPaywall(reason?: PaywallReason, nextPath?: string): void {
  router.navigate({ pathname: '/paywall', params: { reason, nextPath } });
}

export function useProGate() {
  const { isPro } = useEntitlement();
  const patientCount = useRecords().records.patients.length;

  function isAllowed(action: GatedAction): boolean {
    return canPerformAction(action, { isPro, patientCount });
  }

  /** Opens `path`, by way of the Paywall when the tier does not allow `action`. */
  function openGatedPath(action: GatedAction, path: string): void {
    if (isAllowed(action)) router.navigate(path);
    else openPaywall(action, path);
  }

  return { isAllowed, openGatedPath };
}
