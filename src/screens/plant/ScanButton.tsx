import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components';
import { useLabelReader } from '../../containers/scanner/useLabelReader';
import { useOpenHandlers } from './useOpenHandlers';

/** Opens the scanner. While it is on screen, a keyboard-style scanner opens a carpet directly. */
export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  useLabelReader(useOpenHandlers(), (feedback) => feedback && showError(feedback.title));
  return (
    <IconButton icon="scan-outline" label={t('scanning.open')} onPress={() => navigation.navigate('Scan')} />
  );
}
