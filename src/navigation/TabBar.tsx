import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useIsWide } from '../components';
import type { Tab } from './tabs';

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  if (useIsWide()) return null;

  function handlePress(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate({ name, params: undefined, merge: true });
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={{ paddingBottom: insets.bottom }}
      className="flex-row border-t border-control bg-card px-1"
    >
      {tabs.map(({ name, labelKey, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => handlePress(name)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5"
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            {/* Five labels fill a small phone's width, so they keep their size, as in iOS's own tab bar. */}
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
