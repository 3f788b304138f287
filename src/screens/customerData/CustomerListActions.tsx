import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '../../components';
import { useCanWrite, usePermission } from '../../store/session/sessionHooks';
import { useSaveAllContactsAction } from './useContactActions';

export function CustomerListActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canChange = useCanWrite('manageBusiness');
  const canExport = usePermission('manageBusiness');
  const actions: (SheetAction | false)[] = [
    useSaveAllContactsAction(),
    canChange && {
      label: t('customerImport.title'),
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('ImportCustomers'),
    },
    canExport && {
      label: t('dataExport.title'),
      icon: 'cloud-download-outline',
      onPress: () => navigation.navigate('ExportData'),
    },
    canChange && {
      label: t('merging.duplicates'),
      icon: 'git-merge-outline',
      onPress: () => navigation.navigate('Duplicates'),
    },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('customerImport.listActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('customerImport.listActions')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
