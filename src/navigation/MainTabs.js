import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {FactsScreen} from '../screens/facts/FactsScreen';
import {FindRolesScreen} from '../screens/searches/FindRolesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TrackerScreen} from '../screens/tracker/TrackerScreen';
import {ROUTES} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name={ROUTES.Tracker} component={TrackerScreen} />
      <Tab.Screen name={ROUTES.FindRoles} component={FindRolesScreen} />
      <Tab.Screen name={ROUTES.Facts} component={FactsScreen} />
      <Tab.Screen name={ROUTES.Settings} component={SettingsScreen} />
    </Tab.Navigator>
  );
}
