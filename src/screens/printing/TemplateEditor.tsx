import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, Notice, Screen, useIsWide, useToast } from '../../components';
import { DocumentPreview } from '../../containers/printing/DocumentPreview';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useDiscardGuard } from '../../containers/useDiscardGuard';
import type { TemplateSettings, TemplateType } from '../../domain/templates';
import { playHapticFeedback } from '../../platform/haptics';
import { buildTemplatePreview } from '../../printing/templatePreview';
import type { PrintDesign } from '../../storage/templateQueries';
import { useSaveTemplateMutation } from '../../store/printing/printingEndpoints';
import { useBusiness, useCanWrite } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';
import { FooterTextField } from './FooterTextField';
import { TemplateControls } from './TemplateControls';

export function TemplateEditor({
  type,
  design: { templates, logo },
}: {
  type: TemplateType;
  design: PrintDesign;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const business = useBusiness();
  const canEdit = useCanWrite('manageBusiness');
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const [saveTemplate, { error }] = useSaveTemplateMutation();
  // Null until the first edit, so that the screen follows a template that a pull brings.
  const [draft, setDraft] = useState<TemplateSettings | null>(null);
  const template = draft ?? templates[type];
  const preview = useMemo(
    () => buildTemplatePreview(type, { business, template, logo }),
    [type, business, template, logo],
  );
  const { allowLeaving } = useDiscardGuard(JSON.stringify(template) !== JSON.stringify(templates[type]));

  async function handleSave() {
    const result = await saveTemplate({ type, settings: template });
    if (result.error) return;
    playHapticFeedback('success');
    toast.showSuccess(t('common.saved'));
    allowLeaving();
    navigation.goBack();
  }

  // On a phone it follows the preview, whose last lines it changes.
  const footerField = (
    <FooterTextField
      value={template.footerText}
      onChangeText={(footerText) => setDraft({ ...template, footerText })}
    />
  );

  return (
    <Screen
      title={t(`templates.${type}`)}
      onBack={navigation.goBack}
      footer={
        canEdit && (
          <>
            <ErrorNotice error={error} />
            {!isOnline && !error && (
              <Notice tone="neutral" icon="cloud-offline-outline" message={t('sync.connectionNotice')} />
            )}
            <Button label={t('common.save')} isDisabled={!isOnline} onPress={handleSave} />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      <View className={isWide ? 'flex-row items-start gap-5' : 'gap-3'}>
        {canEdit && (
          <View className={isWide ? 'flex-1 gap-4' : 'gap-2'}>
            <TemplateControls type={type} template={template} hasLogo={logo !== null} onChange={setDraft} />
            {isWide && footerField}
          </View>
        )}
        <View className={isWide ? 'flex-1' : ''}>
          <DocumentPreview document={preview} />
        </View>
        {canEdit && !isWide && footerField}
      </View>
    </Screen>
  );
}
