import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, IconButton, ListRow, Notice, useConfirm } from '../../components';
import { getErrorCode, getErrorMessage } from '../../i18n';
import { pickLogoImage } from '../../platform/logoPicker';
import { useRemoveLogoMutation, useUploadLogoMutation } from '../../store/printing/printingEndpoints';
import { useBusiness, useCanWrite } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';

const LOGO_SIZE = { width: 48, height: 48 };

export function LogoCard(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { logoUrl } = useBusiness();
  const canEdit = useCanWrite('manageBusiness');
  const isOnline = useIsOnline();
  const [uploadLogo] = useUploadLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleUpload() {
    setErrorMessage(null);
    const image = await pickLogoImage().catch(() => setErrorMessage(t('templates.logoUnusable')));
    if (!image) return;
    const { error } = await uploadLogo({ image });
    if (!error) return;
    setErrorMessage(
      getErrorCode(error) === 'invalid_data' ? t('templates.logoUnusable') : getErrorMessage(error),
    );
  }

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: t('templates.removeLogoTitle'),
      message: t('templates.removeLogoMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await removeLogo(undefined);
    setErrorMessage(error ? getErrorMessage(error) : null);
  }

  return (
    <Card className="gap-3">
      <ListRow
        title={t('templates.logo')}
        subtitle={t('templates.logoHint')}
        className="-my-3"
        leading={
          <View className="h-16 w-16 items-center justify-center rounded-field border border-control">
            {logoUrl ? (
              <Image
                source={logoUrl}
                accessibilityLabel={t('templates.logo')}
                contentFit="contain"
                style={LOGO_SIZE}
              />
            ) : (
              <Icon name="image-outline" size={28} color="icon" />
            )}
          </View>
        }
      />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      {canEdit && !isOnline && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('sync.connectionNotice')} />
      )}
      {canEdit && isOnline && (
        <View className="flex-row gap-2">
          <Button
            label={t(logoUrl ? 'templates.changeLogo' : 'templates.uploadLogo')}
            icon="cloud-upload-outline"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={handleUpload}
          />
          {!!logoUrl && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('templates.removeLogo')}
              onPress={handleRemove}
            />
          )}
        </View>
      )}
    </Card>
  );
}
