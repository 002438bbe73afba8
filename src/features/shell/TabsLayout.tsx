import {Tabs} from 'expo-router/js-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '@/components/ui/Icon';
import {useTheme} from '@/context/theme';
import {radii, spacing, typography} from '@/styles/tokens';

const TAB_BAR_HEIGHT = 60;

const TABS: {name: string; title: string; icon: IconName}[] = [
  {name: 'index', title: 'Home', icon: 'home'},
  {name: 'collections', title: 'Collections', icon: 'albums'},
  {name: 'insights', title: 'Insights', icon: 'sparkles'},
  {name: 'teams', title: 'Teams', icon: 'people'},
  {name: 'settings', title: 'Settings', icon: 'settings'},
];

export function TabsLayout(): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: {backgroundColor: colors.background},
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...typography.captionStrong,
          fontSize: 11,
          letterSpacing: -0.2,
          marginHorizontal: -spacing.sm,
          maxWidth: 80,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.card,
          borderTopWidth: 0,
          borderTopLeftRadius: radii.tabBar,
          borderTopRightRadius: radii.tabBar,
          boxShadow: '0 -2px 12px #0a081c1a',
        },
      }}
    >
      {TABS.map(({name, title, icon}) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({focused}) => (
              <Icon name={icon} size={23} color={focused ? 'primary' : 'textTertiary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
