import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { playHapticFeedback } from '../../platform/haptics';
import { useAppSelector } from '../../store/hooks';

/** Tells the user, on whichever screen is open, that the server has not accepted a change. */
export function useRejectionToast(): void {
  const { t } = useTranslation();
  const { showError } = useToast();
  const attentionCount = useAppSelector((state) => state.sync.attentionCount);
  const previousCount = useRef(attentionCount);

  useEffect(() => {
    if (attentionCount > previousCount.current) {
      showError(t('sync.rejectionToast'));
      playHapticFeedback('error');
    }
    previousCount.current = attentionCount;
  }, [attentionCount, showError, t]);
}
