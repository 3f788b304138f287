import type { ReactNode } from 'react';

import { Button, type ButtonProps, ErrorNotice } from '../../components';
import { useIsOnline } from '../../store/sync/syncHooks';
import { ConnectionNotice } from '../ConnectionNotice';

interface RemoteSaveFooterProps extends Pick<ButtonProps, 'label' | 'variant'> {
  sheetForm: { saveError: unknown; isSaving: boolean; handleSubmit: () => void };
}

/** The footer of a sheet whose save needs the server. */
export function RemoteSaveFooter({ sheetForm, ...buttonProps }: RemoteSaveFooterProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <ConnectionNotice />
      <ErrorNotice error={sheetForm.saveError} />
      <Button
        {...buttonProps}
        isDisabled={!isOnline}
        isLoading={sheetForm.isSaving}
        onPress={sheetForm.handleSubmit}
      />
    </>
  );
}
