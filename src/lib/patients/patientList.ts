import type { CalendarDate } from '../date/calendarDate';
import { type Band, BANDS, getBand } from '../dating/bands';
import { calculateGaDays, GA_DAYS_AT_DUE_DATE } from '../dating/gestationalAge';
import { indexActiveByPatientId } from '../records/queries';
import type { ClinicalRecords, Patient } from '../records/types';
import { toSearchTerms, toSearchText } from './searchText';

const DUE_SOON_DAYS = 14;

export type PatientGroup = Band | 'noActivePregnancy';
export type PatientFilter = 'all' | 'dueSoon' | 'pastDue';

export type PatientListEntry = {
  patient: Patient;
  searchText: string;
  /** Absent when the patient has no active pregnancy. */
  pregnancy?: { gaDays: number; eddDate: CalendarDate };
};

export type PatientSection = { group: PatientGroup; entries: PatientListEntry[] };

const nameCollator = new Intl.Collator('es');

function sortByName(entries: PatientListEntry[]): PatientListEntry[] {
  const { compare } = nameCollator;
  return entries.sort((first, second) => compare(first.patient.fullName, second.patient.fullName));
}

/** Sections from post-term down, each by descending GA and then by name. None is empty. */
export function buildPatientList(records: ClinicalRecords, today: CalendarDate): PatientSection[] {
  const activePregnancies = indexActiveByPatientId(records.pregnancies);
  const entriesByDueDate = new Map<CalendarDate, PatientListEntry[]>();
  const inactiveEntries: PatientListEntry[] = [];

  for (const patient of records.patients) {
    const searchText = toSearchText(`${patient.fullName} ${patient.recordNumber ?? ''}`);
    const eddDate = activePregnancies.get(patient.id)?.eddDate;
    if (!eddDate) {
      inactiveEntries.push({ patient, searchText });
      continue;
    }
    const entries = entriesByDueDate.get(eddDate) ?? [];
    // Patients with one due date share a GA, so it is calculated once per date.
    const pregnancy = entries[0]?.pregnancy ?? {
      eddDate,
      gaDays: calculateGaDays({ method: 'knownDueDate', dueDate: eddDate }, today),
    };
    entries.push({ patient, searchText, pregnancy });
    entriesByDueDate.set(eddDate, entries);
  }

  const dueDateGroups = [...entriesByDueDate.keys()]
    .sort()
    .map((dueDate) => sortByName(entriesByDueDate.get(dueDate) ?? []));
  const bandSections = [...BANDS].reverse().map((band) => ({
    group: band,
    entries: dueDateGroups
      .filter(([entry]) => entry?.pregnancy && getBand(entry.pregnancy.gaDays) === band)
      .flat(),
  }));
  const sections: PatientSection[] = [
    ...bandSections,
    { group: 'noActivePregnancy', entries: sortByName(inactiveEntries) },
  ];
  return sections.filter(({ entries }) => entries.length > 0);
}

function filterEntries(
  sections: PatientSection[],
  isMatch: (entry: PatientListEntry) => boolean,
): PatientSection[] {
  return sections
    .map(({ group, entries }) => ({ group, entries: entries.filter(isMatch) }))
    .filter(({ entries }) => entries.length > 0);
}

/** Keeps the patients that match every word of `query`, ignoring case, accents and word order. */
export function searchPatientList(sections: PatientSection[], query: string): PatientSection[] {
  return toSearchTerms(query).reduce(
    (matches, term) => filterEntries(matches, (entry) => entry.searchText.includes(term)),
    sections,
  );
}

export function filterPatientList(
  sections: PatientSection[],
  filter: PatientFilter,
): PatientSection[] {
  if (filter === 'all') return sections;
  return filterEntries(sections, ({ pregnancy }) => {
    if (!pregnancy) return false;
    const remainingDays = GA_DAYS_AT_DUE_DATE - pregnancy.gaDays;
    const isPastDue = remainingDays < 0;
    return filter === 'pastDue' ? isPastDue : !isPastDue && remainingDays <= DUE_SOON_DAYS;
  });
}

export function countEntries(sections: PatientSection[]): number {
  return sections.reduce((count, { entries }) => count + entries.length, 0);
}
