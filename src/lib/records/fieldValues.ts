const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/;

/** Composes accents, so that `é` is stored alike whichever way a keyboard or file encoded it. */
export function composeAccents(text: string): string {
  // On Android, `normalize` is a call into Java. Most text does not need it.
  return COMBINING_MARK_PATTERN.test(text) ? text.normalize('NFC') : text;
}

export function normalizeText(text: string): string {
  return composeAccents(text).trim();
}

type WithoutEmptyValues<Fields> = {
  [Key in keyof Fields]: '' extends Fields[Key]
    ? Exclude<Fields[Key], null | ''>
    : Exclude<Fields[Key], null>;
};

/** A record stores an optional field that is `undefined`, `null` or `''` as an absent key. */
export function omitEmptyFields<Fields extends object>(fields: Fields): WithoutEmptyValues<Fields> {
  const result: Partial<Fields> = {};
  for (const key in fields) {
    const value = fields[key];
    if (value !== undefined && value !== null && value !== '') result[key] = value;
  }
  return result as WithoutEmptyValues<Fields>;
}
