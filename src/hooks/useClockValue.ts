import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/ServicesContext';

const MS_PER_MINUTE = 60_000;

/** Derives a value from the clock on resume and as each minute starts, midnight included. */
export function useClockValue<Value extends string>(selectValue: (now: Date) => Value): Value {
  const { getNow } = useServices();

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function handleTick() {
        clearTimeout(timer);
        timer = setTimeout(handleTick, MS_PER_MINUTE - (getNow().getTime() % MS_PER_MINUTE));
        onTick();
      }
      handleTick();
      const subscription = AppState.addEventListener('change', handleTick);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [getNow],
  );

  return useSyncExternalStore(subscribeToClock, () => selectValue(getNow()));
}
