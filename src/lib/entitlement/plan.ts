import * as v from 'valibot';
import { createTimestamp, isLaterThan, type Timestamp } from '../date/timestamp';
import { timestampSchema } from '../records/recordSchemas';

const GRACE_PERIOD_MS = 72 * 60 * 60 * 1000;

/** What the billing service reports. `expiresAt` is an ISO 8601 instant. */
export type Entitlement = { isPro: boolean; expiresAt?: string | null };

export const cachedEntitlementSchema = v.object({
  isPro: v.boolean(),
  expiresAt: v.nullish(timestampSchema),
  lastCheckedAt: timestampSchema,
});

export type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;

export type Plan = 'free' | 'pro' | 'grace' | 'lapsed';

export function calculateGraceEnd(expiresAt: Timestamp): Timestamp {
  return createTimestamp(Date.parse(expiresAt) + GRACE_PERIOD_MS);
}

export function getPlan(cache: CachedEntitlement | undefined, now: Timestamp): Plan {
  if (!cache?.isPro) return cache?.expiresAt ? 'lapsed' : 'free';
  if (!cache.expiresAt || !isLaterThan(now, cache.expiresAt)) return 'pro';
  return isLaterThan(now, calculateGraceEnd(cache.expiresAt)) ? 'lapsed' : 'grace';
}

export function includesPro(plan: Plan): boolean {
  return plan === 'pro' || plan === 'grace';
}

/** The cache after a successful answer. When Pro ends, the date is kept to show a lapsed plan. */
export function createCachedEntitlement(
  { isPro, expiresAt }: Entitlement,
  previous: CachedEntitlement | undefined,
  now: Timestamp,
): CachedEntitlement {
  const reportedExpiry = expiresAt ? createTimestamp(Date.parse(expiresAt)) : undefined;
  if (isPro) return { isPro, expiresAt: reportedExpiry, lastCheckedAt: now };

  const lastExpiry = reportedExpiry ?? previous?.expiresAt ?? (previous?.isPro ? now : undefined);
  const endedAt = lastExpiry && isLaterThan(lastExpiry, now) ? now : lastExpiry;
  return { isPro, expiresAt: endedAt, lastCheckedAt: now };
}
