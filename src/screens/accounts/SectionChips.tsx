import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FilterChip } from '../../components';
import type { TabParamList, AccountsSection } from '../../types/navigation';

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
