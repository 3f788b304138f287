import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ListRow, SwitchRow, Text, useToast } from '../../components';
import { describeSmsCost } from '../../containers/sms/smsText';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { isAutomaticTemplate, renderPreview, type SmsPlaceholder, type SmsTemplate } from '../../domain/sms';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useUpdateSmsTemplateMutation } from '../../store/sms/smsEndpoints';
import { SmsPreview } from './SmsPreview';

interface SmsTemplateCardProps {
  template: SmsTemplate;
  placeholders: SmsPlaceholder[];
}

export function SmsTemplateCard({
  template: { type, isEnabled, body },
  placeholders,
}: SmsTemplateCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { isOffline } = useRequiresConnection();
  const canEdit = useCanWrite('manageBusiness');
  const [updateTemplate, update] = useUpdateSmsTemplateMutation();
  const name = t(`sms.templateNames.${type}`);
  const description = t(`sms.templateDescriptions.${type}`);
  const preview = renderPreview(body, placeholders);
  const isAutomatic = isAutomaticTemplate(type);

  return (
    <Card padding="rows">
      {canEdit && isAutomatic ? (
        <SwitchRow
          label={name}
          description={description}
          value={update.isLoading ? !!update.originalArgs?.isEnabled : isEnabled}
          isDisabled={isOffline}
          onChange={(value) => updateTemplate({ type, isEnabled: value }).unwrap().catch(showError)}
        />
      ) : (
        <ListRow
          title={name}
          subtitle={description}
          value={isAutomatic ? t(isEnabled ? 'sms.on' : 'sms.off') : undefined}
        />
      )}
      <SmsPreview text={preview} />
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="caption" color="muted" className="flex-1">
          {describeSmsCost(t, preview)}
        </Text>
        {canEdit && (
          <Button
            label={t('sms.editText')}
            accessibilityLabel={`${t('sms.editText')}: ${name}`}
            variant="text"
            size="small"
            className="-mr-3"
            onPress={() => navigation.navigate('SmsTemplate', { type })}
          />
        )}
      </View>
    </Card>
  );
}
