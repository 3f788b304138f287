import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, useToast } from '../components';
import { LANGUAGE_NAMES, LANGUAGES, useFormat } from '../i18n';
import { saveLanguage } from '../i18n/language';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Sets the language of the interface on this device. */
export function LanguageSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const toast = useToast();
  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={(selectedLanguage) => saveLanguage(selectedLanguage).catch(toast.showError)}
      onClose={onClose}
    />
  );
}
