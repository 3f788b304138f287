import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useListDuplicateGroupsQuery } from '../../store/customerData/customerDataEndpoints';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';

/** Checks again each time that the list is shown. Renders nothing without an answer. */
export function DuplicatesNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMerge = useCanWrite('manageBusiness');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data: groups = [] } = useListDuplicateGroupsQuery(undefined, {
    skip: !canMerge || !isOnline || !isFocused,
  });
  if (!canMerge || groups.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="git-merge-outline"
      message={t('merging.notice', { count: groups.length })}
      action={{ label: t('merging.show'), onPress: () => navigation.navigate('Duplicates') }}
    />
  );
}
