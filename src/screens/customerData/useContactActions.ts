import { useTranslation } from 'react-i18next';

import { type SheetAction, useConfirm, useToast } from '../../components';
import type { Customer } from '../../domain/records';
import {
  useGetContactStatusQuery,
  useRequestContactAccessMutation,
  useSaveContactMutation,
  useSetSavesAllContactsMutation,
} from '../../store/contacts/contactEndpoints';
import { useCurrentUser } from '../../store/session/sessionHooks';

function useContactAccess() {
  const { t } = useTranslation();
  const { showError, showInfo } = useToast();
  const { data: status } = useGetContactStatusQuery(useCurrentUser().id);
  const [requestAccess] = useRequestContactAccessMutation();

  async function runWithAccess(action: () => Promise<void>) {
    try {
      if ((await requestAccess(undefined).unwrap()) === 'granted') await action();
      else showInfo(t('contacts.denied'));
    } catch {
      showError(t('contacts.failed'));
    }
  }

  return {
    isAvailable: !!status && status.access !== 'unavailable',
    savesAll: !!status?.savesAll,
    runWithAccess,
  };
}

export function useSaveContactAction(customer: Customer): SheetAction | false {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { isAvailable, runWithAccess } = useContactAccess();
  const [saveContact] = useSaveContactMutation();

  async function handleSave() {
    const changedCount = await saveContact(customer).unwrap();
    showSuccess(t(changedCount > 0 ? 'contacts.saved' : 'contacts.alreadySaved'));
  }

  return (
    isAvailable &&
    !customer.erasedAt && {
      label: t('contacts.save'),
      icon: 'person-add-outline',
      onPress: () => runWithAccess(handleSave),
    }
  );
}

export function useSaveAllContactsAction(): SheetAction | false {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError, showInfo, showSuccess } = useToast();
  const userId = useCurrentUser().id;
  const { isAvailable, savesAll, runWithAccess } = useContactAccess();
  const [setSavesAll] = useSetSavesAllContactsMutation();

  async function handleStart() {
    const options = {
      title: t('contacts.saveAll'),
      message: t('contacts.saveAllMessage'),
      confirmLabel: t('common.save'),
    };
    if (!(await confirm(options))) return;
    await runWithAccess(async () => {
      showInfo(t('contacts.savingAll'));
      await setSavesAll({ userId, isEnabled: true }).unwrap();
      showSuccess(t('contacts.savedAll'));
    });
  }

  function handleStop() {
    return setSavesAll({ userId, isEnabled: false })
      .unwrap()
      .then(() => showSuccess(t('contacts.stopped')), showError);
  }

  if (!isAvailable) return false;
  return savesAll
    ? {
        label: t('contacts.stop'),
        description: t('contacts.stopHint'),
        icon: 'pause-circle-outline',
        onPress: handleStop,
      }
    : {
        label: t('contacts.saveAll'),
        description: t('contacts.saveAllHint'),
        icon: 'call-outline',
        onPress: handleStart,
      };
}
