import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A context was read outside of its provider.');
  return value;
}
