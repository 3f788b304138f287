import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components';
import { useIsReadOnly } from '../store/session/sessionHooks';

/** Explains why a screen has no controls. Renders nothing while the trial or a plan runs. */
export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsReadOnly() ? (
    <Notice tone="warning" icon="lock-closed-outline" message={t('errors.read_only')} />
  ) : null;
}
