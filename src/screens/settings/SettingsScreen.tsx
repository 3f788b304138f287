import { CommonActions, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactNode, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ListCard,
  Screen,
  SectionLabel,
  SettingsRow,
  Text,
  useConfirm,
  useIsWide,
  useToast,
} from '../../components';
import { LanguageSheet } from '../../containers/LanguageSheet';
import { hasPermission } from '../../domain/permissions';
import { LANGUAGE_NAMES, useFormat } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { useListWaitingEntriesQuery } from '../../store/media/mediaEndpoints';
import { useBusiness, useCurrentUser } from '../../store/session/sessionHooks';
import { signOut } from '../../store/session/sessionThunks';
import { useSyncStatus } from '../../store/sync/syncHooks';
import { ProfileCard } from './ProfileCard';
import { SETTINGS_ENTRIES, type SettingsGroup } from './settingsEntries';

/** Side by side on wide screens, and one after the other on phones. */
const GROUP_COLUMNS: SettingsGroup[][] = [
  ['business', 'data'],
  ['device', 'account'],
];

function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { waitingCount, attentionCount } = useSyncStatus();
  const { data: waitingMedia = [] } = useListWaitingEntriesQuery();
  const unsentCount = waitingCount + attentionCount + waitingMedia.length;

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        unsentCount > 0 ? t('settings.signOutUnsent', { count: unsentCount }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut()).catch(toast.showError);
  }

  return (
    <SettingsRow icon="log-out-outline" tone="danger" label={t('settings.signOut')} onPress={handlePress} />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isWide = useIsWide();
  const business = useBusiness();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  const entries = SETTINGS_ENTRIES.filter(({ permission }) => !permission || hasPermission(role, permission));
  const lastRows: Partial<Record<SettingsGroup, ReactElement>> = {
    device: (
      <SettingsRow
        icon="globe-outline"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsChoosingLanguage(true)}
      />
    ),
    account: <SignOutRow />,
  };

  function renderGroup(group: SettingsGroup) {
    const groupEntries = entries.filter((entry) => entry.group === group);
    if (groupEntries.length === 0 && !lastRows[group]) return null;
    return (
      <View key={group} className="mt-1 gap-2">
        <SectionLabel label={t(`settings.groups.${group}`)} />
        <ListCard>
          {groupEntries.map(({ routeName, icon, labelKey }) => (
            <SettingsRow
              key={routeName}
              icon={icon}
              tone={group === 'business' ? 'info' : 'neutral'}
              label={t(labelKey)}
              onPress={() => navigation.dispatch(CommonActions.navigate(routeName))}
            />
          ))}
          {lastRows[group]}
        </ListCard>
      </View>
    );
  }

  return (
    <Screen title={t('tabs.settings')} subtitle={business.name}>
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <View className={isWide ? 'flex-row gap-5' : 'gap-3'}>
        {GROUP_COLUMNS.map((groups) => (
          <View key={groups[0]} className={`gap-3 ${isWide ? 'flex-1' : ''}`}>
            {groups.map(renderGroup)}
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" className="mt-2 text-center">
        Kirkit {Constants.expoConfig?.version}
      </Text>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </Screen>
  );
}
