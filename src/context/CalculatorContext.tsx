import { createContext, type PropsWithChildren, useState } from 'react';
import { type DateEntry, EMPTY_DATE_ENTRY } from '@/lib/date/dateEntry';
import { type DatingDraft, EMPTY_DATING_DRAFT } from '@/lib/dating/datingDraft';
import { type Calculation, evaluateCalculation } from '@/lib/dating/evaluateCalculation';
import { useToday } from './TodayContext';
import { useRequiredContext } from './useRequiredContext';

type CalculatorContextValue = {
  draft: DatingDraft;
  updateDraft: (changes: Partial<DatingDraft>) => void;
  /** Empty while the reference date follows today. */
  referenceEntry: DateEntry;
  setReferenceEntry: (entry: DateEntry) => void;
  calculation: Calculation;
  clearCalculator: () => void;
};

const CalculatorContext = createContext<CalculatorContextValue | undefined>(undefined);

/** Holds the calculator in memory for the screens it opens, since routes carry ids only. */
export function CalculatorProvider({ children }: PropsWithChildren) {
  const today = useToday();
  const [draft, setDraft] = useState(EMPTY_DATING_DRAFT);
  const [referenceEntry, setReferenceEntry] = useState(EMPTY_DATE_ENTRY);

  function updateDraft(changes: Partial<DatingDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function clearCalculator() {
    setDraft(({ method, crlFormula }) => ({ ...EMPTY_DATING_DRAFT, method, crlFormula }));
    setReferenceEntry(EMPTY_DATE_ENTRY);
  }

  const calculation = evaluateCalculation(draft, referenceEntry, today);
  const value = {
    draft,
    updateDraft,
    referenceEntry,
    setReferenceEntry,
    calculation,
    clearCalculator,
  };

  return <CalculatorContext value={value}>{children}</CalculatorContext>;
}

export function useCalculator(): CalculatorContextValue {
  return useRequiredContext(CalculatorContext);
}
