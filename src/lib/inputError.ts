import type { Result } from './result';

/** Why the value of one form field is refused. Screens translate it. */
export type InputError =
  | { code: 'required' }
  | { code: 'choiceRequired' }
  | { code: 'incompleteDate' }
  | { code: 'invalidDate' }
  | { code: 'yearRequired' }
  | { code: 'futureDate' }
  | { code: 'outOfObstetricRange' }
  | { code: 'beforeDatingStart' }
  | { code: 'startAfterOutcome' }
  | { code: 'numberOutOfRange'; min: number; max: number }
  | { code: 'crlOutOfRange'; min: number; max: number; suggestsOtherBiometry: boolean }
  | { code: 'tooLong'; maxLength: number };

export type InputErrors<Field extends string> = Partial<Record<Field, InputError>>;

/** What a field currently holds. Both properties are absent while it is empty or unfinished. */
export type FieldState<Value> = { value?: Value; error?: InputError };

export function toFieldState<Value>(result: Result<Value, InputError>): FieldState<Value> {
  return result.ok ? { value: result.value } : { error: result.error };
}

/** Adds a `required` error to an empty field once the form has been submitted. */
export function requireValue<Value>(
  state: FieldState<Value>,
  isSubmitted: boolean,
): FieldState<Value> {
  const isEmpty = state.value === undefined && state.error === undefined;
  return isEmpty && isSubmitted ? { error: { code: 'required' } } : state;
}

export function hasInputErrors(errors: InputErrors<string>): boolean {
  return Object.values(errors).some((error) => error !== undefined);
}
