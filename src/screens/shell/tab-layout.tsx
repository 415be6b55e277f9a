import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/icon';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { colors, spacing } from '@/constants/theme';

import { SessionBar } from './session-bar';

/** VoiceOver announces no role for `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: 'index', label: 'Today', icon: 'flash' },
  { name: 'week', label: 'Week', icon: 'calendar' },
  { name: 'library', label: 'Library', icon: 'barbell' },
  { name: 'history', label: 'History', icon: 'time' },
  { name: 'profile', label: 'Profile', icon: 'person' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <>
      <SessionBar />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export function TabLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
});
