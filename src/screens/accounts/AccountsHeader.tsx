import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportRequest } from '../../api/accounts/accounts.api';
import { ChipRow, FilterChip, IconButton, useToast } from '../../components';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { useFormat } from '../../i18n';
import { useExportReportMutation } from '../../store/accounts/accountEndpoints';
import type { TabParamList } from '../../types/navigation';
import type { AccountsSection } from '../../types/routes/accounts';

const SECTIONS: AccountsSection[] = ['revenue', 'debts', 'cash'];

export function useOpenSection(): (section: AccountsSection) => void {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Accounts'>>();
  return (section) => navigation.setParams({ section });
}

export function SectionChips({ value }: { value: AccountsSection }): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return (
    <ChipRow wraps>
      {SECTIONS.map((section) => (
        <FilterChip
          key={section}
          label={t(`accounts.sections.${section}`)}
          isSelected={section === value}
          onPress={() => openSection(section)}
        />
      ))}
    </ChipRow>
  );
}

/** `fileName` has no extension. */
export function ExportButton({ request, fileName }: { request: ExportRequest; fileName: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { showError } = useToast();
  const { requireConnection } = useRequiresConnection();
  const [exportReport] = useExportReportMutation();
  const handlePress = () =>
    exportReport({ ...request, language, fileName: `${fileName}.xlsx` })
      .unwrap()
      .catch(showError);
  return (
    <IconButton
      icon="download-outline"
      label={t('accounts.export')}
      onPress={requireConnection(handlePress)}
    />
  );
}
