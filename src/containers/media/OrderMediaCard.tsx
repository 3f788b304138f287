import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text, useIsWide } from '../../components';
import type { Order } from '../../domain/records';
import { useGalleryEntries } from '../../store/media/mediaHooks';
import { useCanWrite } from '../../store/session/sessionHooks';
import { PhaseColumns } from './PhaseColumns';
import { UploadNotices } from './UploadNotices';

export function OrderMediaCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useGalleryEntries(order);
  const canAddMedia = useCanWrite('addMedia') && !order.isOpeningBalance;
  const tileCount = useIsWide() ? 3 : 2;
  const params = { orderId: order.id };
  if (entries.length === 0 && !canAddMedia) return null;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="strong" className="flex-1">
          {t('media.title')}
        </Text>
        {entries.length > 0 && (
          <Button
            variant="text"
            size="small"
            label={t('media.seeAll')}
            onPress={() => navigation.navigate('MediaGallery', params)}
            className="-my-3 -mr-3"
          />
        )}
      </View>
      {entries.length > 0 ? (
        <PhaseColumns entries={entries} columnCount={tileCount} maxTileCount={tileCount} />
      ) : (
        <Text variant="small" color="muted">
          {t('media.emptyMessage')}
        </Text>
      )}
      <UploadNotices entries={entries} />
      {canAddMedia && (
        <Button
          variant="tint"
          size="small"
          icon="camera-outline"
          label={t('media.add')}
          onPress={() => navigation.navigate('MediaCapture', params)}
        />
      )}
    </Card>
  );
}
