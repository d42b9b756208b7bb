import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconShape } from '@/components/shared';
import { CrashGuard } from '@/screens/CrashGuard';
import { GoOnlineBanner } from '@/screens/GoOnlineBanner';
import { MeScreen } from '@/screens/MeScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { ToolsScreen } from '@/screens/ToolsScreen';
import { TopicsScreen } from '@/screens/TopicsScreen';
import { measureText, SIZE, useCurrentTheme } from '@/theme';
import type { TabRoutes } from '@/types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconShape> = {
  Topics: BookOpen,
  Search,
  Tools: Calculator,
  Me: User,
};
const LARGEST_LABEL_SCALE = 1.35;
const ROOM_FOR_ICON = 42;

export function TabNavigator() {
  const { colors, textScale } = useCurrentTheme();
  const { bottom } = useSafeAreaInsets();
  const label = measureText('caption', Math.min(textScale, LARGEST_LABEL_SCALE));
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <View role="navigation">
          <GoOnlineBanner />
          <BottomTabBar {...props} />
        </View>
      )}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: label,
        tabBarStyle: { height: ROOM_FOR_ICON + label.lineHeight + bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            shape={ICONS[route.name]}
            tone={focused ? 'accent' : 'muted'}
            size={SIZE.largeIcon}
          />
        ),
      })}
    >
      <Tab.Screen name="Topics" component={TopicsScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tab.Screen name="Me" getComponent={() => MeScreen} />
    </Tab.Navigator>
  );
}
