import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useSplashScreenDismissal(): void {
  useEffect(() => hide(), []);
}
