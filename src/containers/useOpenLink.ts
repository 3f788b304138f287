import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../components';

/** The returned function opens a web or `tel:` link, and says so when the device cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showError } = useToast();
  return (url) => Linking.openURL(url).catch(() => showError(t('orderDetail.openFailed')));
}
