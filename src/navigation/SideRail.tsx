import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, KirkitMark, Text, Touchable } from '../components';
import { useCurrentUser } from '../store/session/sessionHooks';
import { listTabs } from './tabs';

/** Replaces the tab bar on wide screens. `activeTabName` is undefined until the first tab change. */
export function SideRail({ activeTabName }: { activeTabName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, role } = useCurrentUser();
  const tabs = listTabs(role);

  return (
    <View className="w-24 items-center border-r border-control bg-card pb-5 pt-3.5">
      <KirkitMark />
      <View role="tablist" className="mt-6 w-full flex-1 gap-1 px-2">
        {tabs.map(({ name, labelKey, icon, activeIcon }) => {
          const isActive = name === (activeTabName ?? tabs[0]?.name);
          const color = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isActive}
              onPress={() =>
                navigation.dispatch(CommonActions.navigate('Tabs', { screen: name }, { pop: true }))
              }
              className={`items-center gap-1 rounded-field py-3 ${isActive ? 'bg-primary-tint' : 'bg-card'}`}
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.15}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View accessible role="img" aria-label={displayName}>
        <Avatar name={displayName} />
      </View>
    </View>
  );
}
