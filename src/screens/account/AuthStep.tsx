import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ErrorNotice, type IconName, Screen } from '../../components';
import { AuthLayout } from '../auth/AuthLayout';

interface AuthStepProps {
  title: string;
  icon: IconName;
  headline: string;
  message: string;
  submitLabel: string;
  request: { submitError: unknown; isSubmitting: boolean; handleSubmit: () => void };
  onBack: () => void;
  children: ReactNode;
}

/** One step of a signed-out flow: an explanation, its fields, and a submit button. */
export function AuthStep({
  title,
  icon,
  headline,
  message,
  submitLabel,
  request,
  onBack,
  children,
}: AuthStepProps): ReactNode {
  return (
    <AuthLayout>
      <Screen
        title={title}
        background="card"
        onBack={onBack}
        footer={
          <>
            <ErrorNotice error={request.submitError} />
            <Button label={submitLabel} isLoading={request.isSubmitting} onPress={request.handleSubmit} />
          </>
        }
      >
        <View className="-mx-5 -mb-4 -mt-7">
          <EmptyState icon={icon} title={headline} message={message} />
        </View>
        {children}
      </Screen>
    </AuthLayout>
  );
}
