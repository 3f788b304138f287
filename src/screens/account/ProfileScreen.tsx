import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Notice, Screen, SettingsRow } from '../../components';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { useCurrentUser, usePermission } from '../../store/session/sessionHooks';
import { ProfileCard } from '../settings/ProfileCard';
import { NameSheet, PasswordSheet } from './ProfileSheets';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const canDeleteBusiness = usePermission('manageBusiness');
  const { offlineHint, requireConnection } = useRequiresConnection();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('profile.title')} onBack={navigation.goBack}>
      <ProfileCard />
      <Notice
        icon="shield-checkmark-outline"
        title={t('profile.access')}
        message={t(`staff.roleDescriptions.${role}`)}
      />
      <ListCard>
        <SettingsRow
          icon="person-outline"
          label={t('profile.changeName')}
          description={offlineHint}
          onPress={requireConnection(() => setOpenSheet('name'))}
        />
        <SettingsRow
          icon="key-outline"
          label={t('profile.changePassword')}
          description={offlineHint}
          onPress={requireConnection(() => setOpenSheet('password'))}
        />
      </ListCard>
      {canDeleteBusiness && (
        <ListCard>
          <SettingsRow
            icon="trash-outline"
            tone="danger"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteBusiness')}
          />
        </ListCard>
      )}
      <NameSheet isVisible={openSheet === 'name'} onClose={closeSheet} />
      <PasswordSheet isVisible={openSheet === 'password'} onClose={closeSheet} />
    </Screen>
  );
}
