import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionFooter,
  Button,
  Card,
  ChipRow,
  EmptyState,
  ErrorNotice,
  FilterChip,
  IconButton,
  Screen,
  SectionLabel,
  SegmentedControl,
  useIsWide,
} from '../../components';
import { CameraDenied } from '../../containers/media/CameraDenied';
import { MediaGrid } from '../../containers/media/MediaGrid';
import { StorageMeter } from '../../containers/media/StorageMeter';
import { UploadNotices } from '../../containers/media/UploadNotices';
import { useCapture } from '../../containers/media/useCapture';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { getItemTitle } from '../../domain/labels';
import { type CaptureSource, filterByPhase, getDefaultPhase, MEDIA_PHASES } from '../../domain/media';
import type { Order } from '../../domain/records';
import { formatOrderTitle } from '../../i18n/orderText';
import { useGalleryEntries } from '../../store/media/mediaHooks';
import { useIsReadOnly } from '../../store/session/sessionHooks';
import type { StackRoute } from '../../types/navigation';
import { describeSubject } from './describeSubject';
import { OrderLoader } from './OrderLoader';

function MediaCapture({ order, initialItemId }: { order: Order; initialItemId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useIsWide() ? 5 : 3;
  const [phase, setPhase] = useState(getDefaultPhase(order, initialItemId));
  const [itemId, setItemId] = useState(initialItemId);
  const { startCapture, isCameraDenied, error } = useCapture();
  const entries = useGalleryEntries(order);
  const item = order.items.find(({ id }) => id === itemId);
  const subjectEntries = entries.filter((entry) => entry.itemId === itemId);
  const shownEntries = filterByPhase(subjectEntries, phase);
  const handleCapture = (source: CaptureSource) => startCapture({ orderId: order.id, itemId, phase }, source);

  return (
    <Screen
      title={t('media.capture.title')}
      subtitle={item ? getItemTitle(item) : formatOrderTitle(t, order)}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="images-outline"
          label={t('media.capture.library')}
          onPress={() => handleCapture('library')}
        />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <ActionFooter>
            <Button
              variant="secondary"
              icon="videocam-outline"
              label={t('media.kinds.video')}
              accessibilityLabel={t('media.capture.video')}
              onPress={() => handleCapture('video')}
            />
            <Button
              icon="camera"
              label={t('media.kinds.photo')}
              accessibilityLabel={t('media.capture.photo')}
              onPress={() => handleCapture('photo')}
            />
          </ActionFooter>
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel={t('media.capture.phaseLabel')}
        options={MEDIA_PHASES.map((value) => ({
          value,
          label: t(`media.phases.${value}`),
          count: filterByPhase(subjectEntries, value).length,
        }))}
        value={phase}
        onChange={setPhase}
      />
      {order.items.length > 0 && (
        <>
          <SectionLabel label={t('media.capture.subjectLabel')} className="-mb-2 mt-1" />
          <ChipRow>
            {[null, ...order.items].map((subject) => (
              <FilterChip
                key={subject?.id ?? order.id}
                label={describeSubject(t, subject)}
                isSelected={itemId === (subject?.id ?? null)}
                onPress={() => setItemId(subject?.id ?? null)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <UploadNotices entries={entries} />
      {isCameraDenied && <CameraDenied />}
      {shownEntries.length > 0 && <MediaGrid entries={shownEntries} columnCount={columnCount} />}
      {shownEntries.length === 0 && !isCameraDenied && (
        <EmptyState
          icon="camera-outline"
          title={t(`media.capture.${phase}Title`)}
          message={t(`media.capture.${phase}Message`)}
        />
      )}
      <Card className="mt-auto">
        <StorageMeter />
      </Card>
    </Screen>
  );
}

export function MediaCaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { orderId, itemId = null } = useRoute<StackRoute<'MediaCapture'>>().params;
  if (isReadOnly) {
    return (
      <Screen title={t('media.capture.title')} onBack={navigation.goBack}>
        <ReadOnlyNotice />
      </Screen>
    );
  }
  return (
    <OrderLoader orderId={orderId}>
      {(order) => <MediaCapture order={order} initialItemId={itemId} />}
    </OrderLoader>
  );
}
