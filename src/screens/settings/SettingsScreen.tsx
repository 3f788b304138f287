import { CommonActions, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactNode, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, Screen, SectionLabel, SettingsRow, Text, useConfirm, useToast } from '../../components';
import { LanguageSheet } from '../../containers/LanguageSheet';
import { hasPermission } from '../../domain/permissions';
import { LANGUAGE_NAMES, useFormat } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { useListWaitingEntriesQuery } from '../../store/media/mediaEndpoints';
import { useBusiness, useCurrentUser } from '../../store/session/sessionHooks';
import { signOut } from '../../store/session/sessionThunks';
import { useSyncStatus } from '../../store/sync/syncHooks';
import { ProfileCard } from './ProfileCard';
import { SETTINGS_ENTRIES, SETTINGS_GROUPS, type SettingsGroup } from './settingsEntries';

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

  return (
    <Screen title={t('tabs.settings')} subtitle={business.name}>
      <ProfileCard />
      {SETTINGS_GROUPS.map((group) => {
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
      })}
      <Text variant="caption" color="muted" className="mt-2 text-center">
        Kirkit {Constants.expoConfig?.version}
      </Text>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </Screen>
  );
}
