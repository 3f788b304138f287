import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Icon,
  Notice,
  Screen,
  Text,
  useToast,
} from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { foldText } from '../../domain/search';
import { deleteBusiness } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { useBusiness } from '../../store/session/sessionHooks';
import { PASSWORD_INPUT_PROPS } from '../auth/authForms';
import { useRequestForm } from '../auth/useRequestForm';

const CONSEQUENCES = ['records', 'media', 'staff', 'plan'] as const;

function foldName(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

export function DeleteBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showInfo } = useToast();
  const { name } = useBusiness();
  const { isOffline } = useRequiresConnection();
  const schema = object({
    businessName: string()
      .defined()
      .test('name', t('deletion.nameMismatch'), (typedName) => foldName(typedName) === foldName(name)),
    password: string().required(t('validation.required')),
  });
  const { form, submitError, isSubmitting, handleSubmit } = useRequestForm(
    schema,
    { businessName: '', password: '' },
    async (values) => {
      await dispatch(deleteBusiness(values));
      showInfo(t('deletion.deleted'));
    },
  );

  return (
    <Screen
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <ConnectionNotice />
          <ErrorNotice error={submitError} />
          <Button
            label={t('deletion.submit')}
            variant="danger"
            isDisabled={isOffline}
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <Notice tone="warning" title={t('deletion.warning')} />
      <Card className="gap-2.5">
        {CONSEQUENCES.map((consequence) => (
          <View key={consequence} className="flex-row gap-2.5">
            <Icon name="close-circle-outline" color="danger" />
            <Text variant="small" color="secondary" className="flex-1">
              {t(`deletion.consequences.${consequence}`)}
            </Text>
          </View>
        ))}
      </Card>
      <Button
        label={t('deletion.exportFirst')}
        icon="cloud-download-outline"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('ExportData')}
      />
      <FormTextField
        form={form}
        name="businessName"
        nextName="password"
        label={t('auth.businessName')}
        hint={t('deletion.nameHint', { name })}
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        {...PASSWORD_INPUT_PROPS}
        returnKeyType="done"
      />
    </Screen>
  );
}
