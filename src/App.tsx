import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/theme/fontAssets';

void preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={routes} />}
    </AppProviders>
  );
}
