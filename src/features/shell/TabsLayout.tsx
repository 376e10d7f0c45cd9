import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useSideways } from '@/components/useSideways';
import { useT } from '@/core/i18n';

const TABS = [
  { route: 'index', label: 'home', icon: 'house' },
  { route: 'log', label: 'log', icon: 'notebook-text' },
  { route: 'map', label: 'map', icon: 'map' },
  { route: 'harvest', label: 'harvest', icon: 'truffle' },
  { route: 'dogs', label: 'dogs', icon: 'paw-print' },
  { route: 'more', label: 'more', icon: 'ellipsis' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useT();
  const sideways = useSideways();
  const safeArea = {
    paddingTop: sideways ? insets.top : 0,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: sideways ? 0 : insets.right,
  };
  return (
    <View className={`border-line bg-card ${sideways ? 'border-r' : 'border-t'}`} style={safeArea}>
      <View
        role="tablist"
        className={sideways ? 'flex-1 px-1' : 'w-full max-w-page flex-row self-center'}
      >
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'brand' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              className={`min-w-12 grow items-center justify-center active:opacity-70 ${sideways ? 'min-h-11' : 'min-h-14 gap-0.5 py-1'}`}
            >
              <View
                className={`rounded-chip px-3 py-0.5 ${selected ? 'bg-soft' : 'bg-transparent'}`}
              >
                <Icon name={icon} colour={tone} />
              </View>
              <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.15}>
                {t(`common.tabs.${label}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout() {
  const tabBarPosition = useSideways() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
