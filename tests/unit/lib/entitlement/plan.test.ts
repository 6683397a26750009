import { createCachedEntitlement, getPlan } from '@/lib/entitlement/plan';

const EXPIRES_AT = '2025-03-01T12:00:00.000Z';
const PRO_CACHE = { isPro: true, expiresAt: EXPIRES_AT, lastCheckedAt: '2025-02-01T00:00:00Z' };

test.each([
  ['2025-03-01T12:00:00.000Z', 'pro'],
  ['2025-03-01T12:00:00.001Z', 'grace'],
  ['2025-03-04T12:00:00.000Z', 'grace'],
  ['2025-03-04T12:00:00.001Z', 'lapsed'],
])('at %s a cache that expires on 2025-03-01 at 12:00 is %s', (now, expectedPlan) => {
  expect(getPlan(PRO_CACHE, now)).toBe(expectedPlan);
});

test('with no cache the plan is free', () => {
  expect(getPlan(undefined, EXPIRES_AT)).toBe('free');
});

test('with no expiresAt the cached Pro holds', () => {
  expect(getPlan({ ...PRO_CACHE, expiresAt: undefined }, '2099-01-01T00:00:00Z')).toBe('pro');
});

test('a successful "not Pro" ends Pro at once, before the cached expiry', () => {
  const now = '2025-02-10T00:00:00.000Z';
  const cache = createCachedEntitlement({ isPro: false }, PRO_CACHE, now);
  expect(cache).toEqual({ isPro: false, expiresAt: now, lastCheckedAt: now });
});

test('"not Pro" leaves a user who never subscribed on the free plan', () => {
  const cache = createCachedEntitlement({ isPro: false, expiresAt: null }, undefined, EXPIRES_AT);
  expect(getPlan(cache, EXPIRES_AT)).toBe('free');
});
