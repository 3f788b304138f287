import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type IconName, IconTile, OptionRow } from '../../components';
import type { Role } from '../../domain/records';

/** In the order of the list: the least access first. */
const ROLE_ICONS: Record<Role, IconName> = {
  field: 'car-outline',
  plant: 'water-outline',
  callcenter: 'headset-outline',
  accounting: 'calculator-outline',
  admin: 'key-outline',
};

export const ROLES = Object.keys(ROLE_ICONS) as Role[];

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('staff.role')}>
      {ROLES.map((role) => (
        <OptionRow
          key={role}
          label={t(`roles.${role}`)}
          description={t(`staff.roleDescriptions.${role}`)}
          leading={<IconTile icon={ROLE_ICONS[role]} tone={role === value ? 'info' : 'neutral'} />}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}
