import type { ReactNode } from 'react';

import { Button, ErrorNotice, Screen } from '../../components';
import { AuthLayout } from './AuthLayout';

interface AuthFormScreenProps {
  title: string;
  submitLabel: string;
  request: { submitError: unknown; isSubmitting: boolean; handleSubmit: () => void };
  onBack: () => void;
  children: ReactNode;
}

/** A signed-out form, with its error and its submit button in the footer. */
export function AuthFormScreen({
  submitLabel,
  request,
  children,
  ...headerProps
}: AuthFormScreenProps): ReactNode {
  return (
    <AuthLayout>
      <Screen
        {...headerProps}
        background="card"
        footer={
          <>
            <ErrorNotice error={request.submitError} />
            <Button label={submitLabel} isLoading={request.isSubmitting} onPress={request.handleSubmit} />
          </>
        }
      >
        {children}
      </Screen>
    </AuthLayout>
  );
}
