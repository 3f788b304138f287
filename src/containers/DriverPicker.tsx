import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, OptionSheet } from '../components';
import { hasPermission } from '../domain/permissions';
import type { User } from '../domain/records';
import { useListUsersQuery } from '../store/business/businessEndpoints';

interface DriverPickerProps {
  isVisible: boolean;
  /** The ID of the current driver. */
  value: string | null;
  subtitle?: string;
  onSelect: (driver: User) => unknown;
  /** Adds a "No driver" button. */
  onClear?: () => unknown;
  onClose: () => void;
}

/** Field staff first, then the other roles that may run a route: in a small business the owner drives too. */
function listDrivers(users: User[]): User[] {
  return users
    .filter(({ active, role }) => active && hasPermission(role, 'editOrders'))
    .sort((left, right) => Number(right.role === 'field') - Number(left.role === 'field'));
}

export function DriverPicker({ onSelect, onClear, ...sheetProps }: DriverPickerProps): ReactNode {
  const { t } = useTranslation();
  const { data: users = [] } = useListUsersQuery(undefined);
  const drivers = listDrivers(users);

  function handleSelect(driverId: string) {
    const driver = drivers.find(({ id }) => id === driverId);
    if (driver) onSelect(driver);
  }

  function handleClear() {
    sheetProps.onClose();
    onClear?.();
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('assignment.assignDriver')}
      options={drivers.map(({ id, displayName, role }) => ({
        value: id,
        label: displayName,
        description: t(`roles.${role}`),
        leading: <Avatar name={displayName} />,
      }))}
      onSelect={handleSelect}
      footer={
        onClear && <Button label={t('assignment.noDriver')} variant="secondary" onPress={handleClear} />
      }
    />
  );
}
