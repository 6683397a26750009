import type { Entitlement } from '@/lib/entitlement/plan';

export type Offer = { id: string; title: string; price: string; period: 'month' | 'year' };

export type BillingService = {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
};

export type BillingErrorCode = 'cancelled' | 'declined' | 'network' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request failed with code=${code}.`);
    this.code = code;
  }
}

const BILLING_TIMEOUT_MS = 8000;

/** Any rejection that is not a `BillingError` counts as a store that could not be reached. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'network';
}

/** For requests with no store UI. A purchase or a restore waits for the user, so it has none. */
export function applyBillingTimeout<Value>(request: Promise<Value>): Promise<Value> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new BillingError('network')), BILLING_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The service of a build with no store adapter. It never grants Pro. */
export const unavailableBilling: BillingService = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
