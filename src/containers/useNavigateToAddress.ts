import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import type { Destination } from '../domain/navigationLinks';
import { openNavigation } from '../platform/mapsApp';

/** The returned function hands an address to the device's maps app. */
export function useNavigateToAddress(): (destination: Destination) => Promise<void> {
  const { t } = useTranslation();
  const { showError } = useToast();
  return (destination) => openNavigation(destination).catch(() => showError(t('locations.mapsAppFailed')));
}
