import { router, useRoute } from 'expo-router';

// Ids travel in the query, not in a path segment: an imported id can be any text, such as `..`.

type PatientScreen = 'detail' | 'edit' | 'new-pregnancy' | 'past-pregnancy';
type PregnancyScreen = 'edit' | 'outcome' | 'compare' | 'key-dates';

export function getPatientPath(screen: PatientScreen, patientId: string): string {
  return `/patient/${screen}?patientId=${encodeURIComponent(patientId)}`;
}

export function getPregnancyPath(screen: PregnancyScreen, pregnancyId: string): string {
  return `/pregnancy/${screen}?pregnancyId=${encodeURIComponent(pregnancyId)}`;
}

/** `useLocalSearchParams` decodes values a second time, which would corrupt an id like `a%20b`. */
export function useRouteParam(name: string): string | undefined {
  const params: Record<string, unknown> = { ...useRoute().params };
  const value = params[name];
  return typeof value === 'string' ? value : undefined;
}

/** A screen opened by a deep link has nothing below it, and leads to Patients. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/patients');
}
