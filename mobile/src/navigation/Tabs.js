import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRole } from '../state/role';
import { tabs } from './registry';
import { TabBar } from './TabBar';
import { tabSets } from './tabSets';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const shown = tabSets[useRole()].flatMap((name) =>
    tabs.filter((tab) => tab.name === name),
  );
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {shown.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
