import { Redirect } from 'expo-router';
import { useDatabase } from '@/context/DatabaseContext';

/** The first launch leads to Patients. Later ones open the calculator, one tap from a result. */
export default function IndexRoute() {
  const isFirstLaunch = !useDatabase().initialState.settings.value?.disclaimerAccepted;
  return <Redirect href={isFirstLaunch ? '/patients' : '/calculator'} />;
}
