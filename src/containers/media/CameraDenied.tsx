import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDenied } from '../../components';

export function CameraDenied(): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionDenied
      icon="camera-outline"
      title={t('media.capture.cameraDeniedTitle')}
      message={t('media.capture.cameraDeniedMessage')}
    />
  );
}
