import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import type { TabParamList } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar, TABS } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ routeName, tab }) => (
        <Tab.Screen key={routeName} name={routeName}>
          {() => <TaskListScreen tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
