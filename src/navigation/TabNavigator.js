import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import { FoodScreen } from '@/features/food';
import { ProgressScreen } from '@/features/progress';
import { MoreScreen } from '@/features/settings';
import { TodayScreen } from '@/features/today';
import { TrainingScreen } from '@/features/training';
import { ROUTES } from '@/shared/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: ROUTES.today, title: 'Today', icon: Sun, component: TodayScreen },
  { name: ROUTES.food, title: 'Food', icon: Utensils, component: FoodScreen },
  { name: ROUTES.training, title: 'Training', icon: Dumbbell, component: TrainingScreen },
  { name: ROUTES.progress, title: 'Progress', icon: ChartLine, component: ProgressScreen },
  { name: ROUTES.more, title: 'More', icon: Ellipsis, component: MoreScreen },
];

function renderTabBar({ state, navigation }) {
  return <TabBar tabs={TABS} selectedIndex={state.index} onSelect={navigation.navigate} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
