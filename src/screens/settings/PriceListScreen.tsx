import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, ListRow, Screen, SegmentedControl, Text } from '../../components';
import { ListPlaceholder } from '../../containers/ListPlaceholder';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import type { OrderModule, PriceItem } from '../../domain/records';
import { useFormat } from '../../i18n';
import { createId } from '../../platform/random';
import { useListPriceItemsQuery } from '../../store/business/businessEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useCanWrite } from '../../store/session/sessionHooks';
import { syncChanges } from '../../store/sync/syncThunks';
import { PriceItemSheet, type PriceItemTarget } from './PriceItemSheet';

const MODULES: OrderModule[] = ['carpet', 'upholstery'];

export function PriceListScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const canEdit = useCanWrite('manageBusiness');
  const query = useListPriceItemsQuery(undefined);
  const [module, setModule] = useState<OrderModule>('carpet');
  const [target, setTarget] = useState<PriceItemTarget | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const listModuleItems = (value: OrderModule) => query.data?.filter((item) => item.module === value);
  const handleRefresh = () => dispatch(syncChanges());

  function openSheet(priceItem: PriceItem | null) {
    setTarget({ id: priceItem?.id ?? createId(), module, priceItem });
    setIsSheetVisible(true);
  }

  function renderContent() {
    const moduleItems = listModuleItems(module);
    if (!moduleItems?.length) {
      return (
        <ListPlaceholder query={query}>
          <EmptyState
            icon="pricetags-outline"
            title={t('priceList.emptyTitle')}
            message={t(canEdit ? 'priceList.emptyMessage' : 'priceList.emptyMessageForStaff')}
          />
        </ListPlaceholder>
      );
    }
    return (
      <>
        <ListCard>
          {moduleItems.map((item) => (
            <ListRow
              key={item.id}
              title={item.kind}
              subtitle={t(`pricing.${item.pricing}`)}
              value={formatMoney(item.unitPrice)}
              hasChevron={canEdit}
              onPress={canEdit ? () => openSheet(item) : undefined}
            />
          ))}
        </ListCard>
        {canEdit && (
          <Text variant="small" color="muted" className="px-4 text-center">
            {t('priceList.changeHint')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('priceList.title')}
      onBack={navigation.goBack}
      onRefresh={handleRefresh}
      footer={canEdit && <Button label={t('priceList.add')} icon="add" onPress={() => openSheet(null)} />}
    >
      <ReadOnlyNotice />
      <SegmentedControl
        options={MODULES.map((value) => ({
          value,
          label: t(`modules.${value}`),
          count: listModuleItems(value)?.length,
        }))}
        value={module}
        onChange={setModule}
      />
      {renderContent()}
      {target && (
        <PriceItemSheet
          key={target.id}
          target={target}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          onHidden={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}
