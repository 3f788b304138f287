import { yupResolver } from '@hookform/resolvers/yup';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Button,
  Card,
  ChipRow,
  ErrorNotice,
  FilterChip,
  FormTextField,
  Screen,
  SectionLabel,
  Text,
  useToast,
} from '../../components';
import { PendingScreen } from '../../components/PendingScreen';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { buildSmsBodyRule, describeSmsCost } from '../../containers/sms/smsText';
import { useDiscardGuard } from '../../containers/useDiscardGuard';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { AppError } from '../../domain/errors';
import { findUnknownToken, renderPreview, type SmsPlaceholder, type SmsTemplate } from '../../domain/sms';
import { useBusiness, useIsReadOnly } from '../../store/session/sessionHooks';
import { useGetSmsSettingsQuery, useUpdateSmsTemplateMutation } from '../../store/sms/smsEndpoints';
import type { AppStackParamList } from '../../types/navigation';
import { SmsPreview } from './SmsPreview';

interface TemplateFormProps {
  template: SmsTemplate;
  placeholders: SmsPlaceholder[];
}

function buildSchema(t: TFunction, placeholders: SmsPlaceholder[]) {
  return object({
    body: buildSmsBodyRule(t, (body) => renderPreview(body, placeholders)).test(
      'tokens',
      (body, { createError }) => {
        const token = findUnknownToken(body, placeholders);
        return token === undefined || createError({ message: t('sms.unknownPlaceholder', { token }) });
      },
    ),
  });
}

function TemplateForm({ template: { type, body: savedBody, defaultBody }, placeholders }: TemplateFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { language } = useBusiness();
  const { isOffline } = useRequiresConnection();
  const isReadOnly = useIsReadOnly();
  const [updateTemplate, { error }] = useUpdateSmsTemplateMutation();
  const form = useForm({
    defaultValues: { body: savedBody },
    resolver: yupResolver(buildSchema(t, placeholders)),
  });
  const body = useWatch({ control: form.control, name: 'body' });
  // Null until the text has been touched, which inserts at its end.
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const preview = renderPreview(body, placeholders);

  function replaceBody(text: string) {
    form.setValue('body', text, { shouldDirty: true, shouldValidate: true });
  }

  function insertToken(token: string) {
    const textBefore = body.slice(0, cursorIndex ?? body.length);
    const insertedText = /\S$/.test(textBefore) ? ` ${token}` : token;
    replaceBody(textBefore + insertedText + body.slice(textBefore.length));
    setCursorIndex(textBefore.length + insertedText.length);
  }

  const handleSave = form.handleSubmit(async (values) => {
    if ((await updateTemplate({ type, ...values })).error) return;
    showSuccess(t('sms.templateSaved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(`sms.templateNames.${type}`)}
      onBack={navigation.goBack}
      footer={
        !isReadOnly && (
          <>
            <ErrorNotice error={error} />
            <Button label={t('common.save')} isDisabled={isOffline} onPress={handleSave} />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      <ConnectionNotice />
      <FormTextField
        form={form}
        name="body"
        label={t('sms.message')}
        hint={t('sms.placeholderHint')}
        multiline
        numberOfLines={4}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
      />
      <ChipRow wraps>
        {placeholders.map(({ name, tokens }) => (
          <FilterChip
            key={name}
            variant="tint"
            icon="add"
            label={t(`sms.placeholders.${name}`)}
            onPress={() => insertToken(tokens[language])}
          />
        ))}
      </ChipRow>
      <SectionLabel label={t('sms.preview')} className="-mb-1 mt-1" />
      <Card className="gap-2">
        {!!preview && <SmsPreview text={preview} />}
        <Text variant="caption" color="muted">
          {describeSmsCost(t, preview)}
        </Text>
      </Card>
      {body !== defaultBody && (
        <Button
          label={t('sms.restoreDefault')}
          variant="text"
          size="small"
          onPress={() => replaceBody(defaultBody)}
        />
      )}
    </Screen>
  );
}

export function SmsTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type } = useRoute<RouteProp<AppStackParamList, 'SmsTemplate'>>().params;
  const { data: settings, error, refetch } = useGetSmsSettingsQuery();
  const template = settings?.templates.find((candidate) => candidate.type === type);
  if (settings && template)
    return <TemplateForm key={type} template={template} placeholders={settings.placeholders} />;
  const shownError = settings ? new AppError('not_found', `no SMS template has type=${type}`) : error;
  return (
    <PendingScreen title={t('sms.title')} onBack={navigation.goBack} error={shownError} onRetry={refetch} />
  );
}
