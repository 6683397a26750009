import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { createTimestamp, type Timestamp } from '@/lib/date/timestamp';
import {
  createCachedEntitlement,
  type Entitlement,
  getPlan,
  includesPro,
  type Plan,
} from '@/lib/entitlement/plan';
import { applyBillingTimeout } from '@/services/billing';
import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type EntitlementContextValue = {
  plan: Plan;
  isPro: boolean;
  expiresAt: Timestamp | undefined;
  /** Asks the store in the background. On a failure or a timeout the cache stands. */
  checkEntitlement: () => void;
  /** Caches the result of a purchase or a restore. */
  applyEntitlement: (entitlement: Entitlement) => void;
};

const EntitlementContext = createContext<EntitlementContextValue | undefined>(undefined);

export function EntitlementProvider({ children }: PropsWithChildren) {
  const { billing, network, getNow } = useServices();
  const database = useDatabase();
  const [cache, setCache] = useState(database.initialState.entitlement.value);
  const latestCache = useRef(cache);
  const purchaseCount = useRef(0);
  const plan = useClockValue((now) => getPlan(cache, createTimestamp(now)));

  const cacheEntitlement = useCallback(
    (entitlement: Entitlement) => {
      const now = createTimestamp(getNow());
      latestCache.current = createCachedEntitlement(entitlement, latestCache.current, now);
      setCache(latestCache.current);
      database.writePreference('entitlement', latestCache.current).catch(() => {
        // The entitlement holds in memory, and the next check writes it again.
      });
    },
    [database, getNow],
  );

  const applyEntitlement = useCallback(
    (entitlement: Entitlement) => {
      purchaseCount.current += 1;
      cacheEntitlement(entitlement);
    },
    [cacheEntitlement],
  );

  const checkEntitlement = useCallback(() => {
    async function requestEntitlement() {
      const purchaseCountAtStart = purchaseCount.current;
      if (await network.isOffline()) return;
      const entitlement = await applyBillingTimeout(billing.getEntitlement());
      const isOutdated = purchaseCount.current !== purchaseCountAtStart;
      if (!isOutdated) cacheEntitlement(entitlement);
    }
    requestEntitlement().catch(() => {
      // Offline use is normal, so a failed check is not reported.
    });
  }, [billing, network, cacheEntitlement]);

  useEffect(checkEntitlement, [checkEntitlement]);

  const expiresAt = cache?.expiresAt ?? undefined;
  const value = useMemo(
    () => ({ plan, isPro: includesPro(plan), expiresAt, checkEntitlement, applyEntitlement }),
    [plan, expiresAt, checkEntitlement, applyEntitlement],
  );
  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}

export function useEntitlement(): EntitlementContextValue {
  return useRequiredContext(EntitlementContext);
}
