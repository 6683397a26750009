import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { useRouteParam } from '@/hooks/navigation';
import { PAYWALL_REASONS } from '@/hooks/useProGate';

export default function PaywallRoute() {
  const reasonParam = useRouteParam('reason');
  const nextPath = useRouteParam('nextPath');
  // A deep link can set both params, so only known reasons and the app's own paths are used.
  const reason = PAYWALL_REASONS.find((candidate) => candidate === reasonParam);
  const isAppPath = /^\/[a-z]/.test(nextPath ?? '');
  return <PaywallScreen reason={reason} nextPath={isAppPath ? nextPath : undefined} />;
}
