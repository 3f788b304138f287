import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

export function RejectedPaymentsNotice({ count = 0 }: { count: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('rejectedPayments.notice', { count })}
      action={{ label: t('rejectedPayments.review'), onPress: () => navigation.navigate('RejectedPayments') }}
    />
  );
}
