import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useScanToOpen } from './useScanToOpen';

/** Opens the scanner. While it is on screen, a keyboard-style scanner opens a carpet directly. */
export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useScanToOpen();
  return (
    <IconButton icon="scan-outline" label={t('scanning.open')} onPress={() => navigation.navigate('Scan')} />
  );
}
