import { MS_PER_DAY } from '@/lib/date/calendarDate';
import type { Entitlement } from '@/lib/entitlement/plan';
import { BillingError, type BillingService, type Offer } from '@/services/billing';

/** `cancelled` and `declined` refuse purchases only. `unavailable` acts like a release build. */
export const BILLING_MODES = [
  'normal',
  'slow',
  'unreachable',
  'cancelled',
  'declined',
  'unavailable',
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

const OFFERS: Offer[] = [
  { id: 'pro-monthly', title: 'Gestara Pro', price: '€3.99', period: 'month' },
  { id: 'pro-yearly', title: 'Gestara Pro', price: '€29.99', period: 'year' },
];

const PERIOD_DAYS = { month: 30, year: 365 };

type FakeBillingOptions = {
  getNow: () => Date;
  entitlement?: Entitlement;
  mode?: BillingMode;
  slowDelayMs?: number;
};

export type FakeBilling = BillingService & { setMode(mode: BillingMode): void };

export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const { getNow, slowDelayMs = 4000 } = options;
  let { entitlement = { isPro: false }, mode = 'normal' } = options;

  /** The answer is fixed when the request is sent, as a late reply from a real store would be. */
  async function sendRequest<Value>(answer: Value): Promise<Value> {
    if (mode === 'unreachable') throw new BillingError('network');
    if (mode === 'unavailable') throw new BillingError('unavailable');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
    return answer;
  }

  async function purchase(offerId: string): Promise<Entitlement> {
    const offer = await sendRequest(OFFERS.find(({ id }) => id === offerId));
    if (!offer) throw new Error(`Unknown offerId=${offerId}.`);
    if (mode === 'cancelled' || mode === 'declined') throw new BillingError(mode);
    const expiresAt = new Date(getNow().getTime() + PERIOD_DAYS[offer.period] * MS_PER_DAY);
    entitlement = { isPro: true, expiresAt: expiresAt.toISOString() };
    return entitlement;
  }

  return {
    getOffers: () => sendRequest(OFFERS),
    getEntitlement: () => sendRequest(entitlement),
    restore: () => sendRequest(entitlement),
    purchase,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
