import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="patients" />
    </Tabs>
  );
}
