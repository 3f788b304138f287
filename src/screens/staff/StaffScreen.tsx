import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '../../api/staff/staff.api';
import {
  Avatar,
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Pill,
  Screen,
  SectionLabel,
} from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { ListPlaceholder } from '../../containers/ListPlaceholder';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { useSheetTarget } from '../../containers/useSheetTarget';
import type { User } from '../../domain/records';
import { useListUsersQuery } from '../../store/business/businessEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useBusiness, useCurrentUser, useIsReadOnly } from '../../store/session/sessionHooks';
import { useListInvitationsQuery } from '../../store/staff/staffEndpoints';
import { syncChanges } from '../../store/sync/syncThunks';
import { InvitationSheet } from './InvitationSheet';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

interface MemberSectionProps {
  label: string;
  users: User[];
  onSelect: (user: User) => void;
}

function MemberSection({ label, users, onSelect }: MemberSectionProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  if (users.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} className="-mb-1 mt-1" />
      <ListCard>
        {users.map((user) => (
          <ListRow
            key={user.id}
            title={user.displayName}
            titleColor={user.active ? 'main' : 'muted'}
            subtitle={t(`roles.${user.role}`)}
            leading={<Avatar name={user.displayName} />}
            trailing={user.id === currentUser.id && <Pill tone="info" label={t('staff.you')} />}
            hasChevron
            onPress={() => onSelect(user)}
          />
        ))}
      </ListCard>
    </>
  );
}

function InvitationSection({
  invitations,
  onSelect,
}: {
  invitations: Invitation[];
  onSelect: (invitation: Invitation) => void;
}) {
  const { t } = useTranslation();
  if (invitations.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('staff.invited')} className="-mb-1 mt-1" />
      <ListCard>
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.id}
            title={invitation.email}
            subtitle={t(`roles.${invitation.role}`)}
            leading={<IconTile icon="mail-outline" tone="warning" />}
            hasChevron
            onPress={() => onSelect(invitation)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isReadOnly = useIsReadOnly();
  const { isOffline } = useRequiresConnection();
  const usersQuery = useListUsersQuery(undefined);
  const invitationsQuery = useListInvitationsQuery(useBusiness().version, { skip: isOffline });
  const [isInviting, setIsInviting] = useState(false);
  const memberSheet = useSheetTarget<User>();
  const invitationSheet = useSheetTarget<Invitation>();
  const users = usersQuery.data ?? [];
  const administrators = users.filter(({ active, role }) => active && role === 'admin');
  const invitations = invitationsQuery.data?.items ?? [];

  return (
    <Screen
      title={t('staff.title')}
      onBack={navigation.goBack}
      onRefresh={() => dispatch(syncChanges())}
      footer={
        !isReadOnly && (
          <Button
            label={t('staff.invite')}
            icon="person-add-outline"
            isDisabled={isOffline}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <ReadOnlyNotice />
      <ConnectionNotice />
      {invitationsQuery.isError && (
        <Notice
          tone="danger"
          message={t('staff.invitationsFailed')}
          action={{ label: t('common.retry'), onPress: invitationsQuery.refetch }}
        />
      )}
      <InvitationSection invitations={invitations} onSelect={invitationSheet.open} />
      <MemberSection
        label={t('staff.team')}
        users={users.filter(({ active }) => active)}
        onSelect={memberSheet.open}
      />
      <MemberSection
        label={t('staff.deactivated')}
        users={users.filter(({ active }) => !active)}
        onSelect={memberSheet.open}
      />
      {(users.length === 0 || (users.length === 1 && invitations.length === 0)) && (
        <ListPlaceholder query={usersQuery}>
          <EmptyState icon="people-outline" title={t('staff.emptyTitle')} message={t('staff.emptyMessage')} />
        </ListPlaceholder>
      )}
      <InviteSheet
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
        onInvited={invitationSheet.open}
      />
      {invitationSheet.target && (
        <InvitationSheet
          key={invitationSheet.target.id}
          invitation={invitationSheet.target}
          isVisible={invitationSheet.isVisible}
          onClose={invitationSheet.close}
        />
      )}
      {memberSheet.target && (
        <MemberSheet
          user={memberSheet.target}
          isLastAdministrator={administrators.length === 1 && administrators[0]?.id === memberSheet.target.id}
          isVisible={memberSheet.isVisible}
          onClose={memberSheet.close}
        />
      )}
    </Screen>
  );
}
