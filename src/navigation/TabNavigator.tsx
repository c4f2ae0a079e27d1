import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { PRESSED_OPACITY, TAB_BAR_HEIGHT } from '../theme/layout';
import { typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

function getIconOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textMuted'} />,
  };
}

/** The default button has no pressed state on iOS. */
function renderTabButton(props: BottomTabBarButtonProps): ReactElement {
  return <PlatformPressable {...props} pressOpacity={PRESSED_OPACITY} />;
}

export function TabNavigator(): ReactElement {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [typography.tabLabel, { fontWeight: 'normal' }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={getIconOptions('white-balance-sunny')}
      />
      <Tab.Screen name="Cards" component={CardsScreen} options={getIconOptions('cards-outline')} />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        options={getIconOptions('chart-box-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getIconOptions('cog-outline')}
      />
    </Tab.Navigator>
  );
}
