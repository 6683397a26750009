import { isCalendarDate } from '@/lib/date/calendarDate';
import { APPEARANCES, LANGUAGES } from '@/lib/settings/settings';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { BILLING_MODES } from './fakeBilling';

/** The choices that the dev panel offers. The first of each is the default. */
export const SCENARIO_CHOICES = {
  clinic: ['device', 'empty', 'demo', 'limit', 'longNames', '100', '1000', '10000'],
  plan: ['free', 'pro', 'grace', 'lapsed'],
  billing: BILLING_MODES,
  problem: ['none', 'wiped', 'corrupt', 'diskFull', 'locked', 'unexported', 'crash'],
  today: ['', '2025-03-02'],
} as const;

const scenarioSchema = v.object({
  /** `device` uses the real storage. Every other clinic lives in memory. */
  clinic: v.optional(v.picklist(SCENARIO_CHOICES.clinic), 'device'),
  plan: v.optional(v.picklist(SCENARIO_CHOICES.plan), 'free'),
  billing: v.optional(v.picklist(SCENARIO_CHOICES.billing), 'normal'),
  /** Applies to the in-memory clinics. */
  problem: v.optional(v.picklist(SCENARIO_CHOICES.problem), 'none'),
  /** A fixed date, or `''` for the real clock. */
  today: v.optional(v.union([v.literal(''), v.pipe(v.string(), v.guard(isCalendarDate))]), ''),
  language: v.optional(v.picklist(LANGUAGES)),
  appearance: v.optional(v.picklist(APPEARANCES)),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;

/** `npm run dev:demo` sets the clinic. In a browser, the query string can set every field. */
export function readInitialScenario(): Scenario {
  const query = Platform.OS === 'web' ? new URLSearchParams(window.location.search) : [];
  return v.parse(scenarioSchema, {
    clinic: process.env.EXPO_PUBLIC_CLINIC,
    ...Object.fromEntries(query),
  });
}
