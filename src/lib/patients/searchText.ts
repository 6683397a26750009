const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[-'’.,/]/g;
const TERM_SEPARATOR_PATTERN = /[-'’.,/\s]+/;

function foldCaseAndAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS_PATTERN, '').toLowerCase();
}

/** The text that terms are looked up in. Without punctuation, `hx0417` finds `HX-0417`. */
export function toSearchText(text: string): string {
  return foldCaseAndAccents(text).replace(PUNCTUATION_PATTERN, '');
}

export function toSearchTerms(query: string): string[] {
  return foldCaseAndAccents(query)
    .split(TERM_SEPARATOR_PATTERN)
    .filter((term) => term !== '');
}
