import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorNotice,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  SkeletonList,
} from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { useFormat } from '../../i18n';
import { useCanWrite } from '../../store/session/sessionHooks';
import type { AppNavigation } from '../../types/navigation';
import { ImportPreviewView } from './ImportPreviewView';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportResultView } from './ImportResultView';
import { useCustomerImport } from './useCustomerImport';

const TIPS = [
  { name: 'columns', icon: 'grid-outline' },
  { name: 'debts', icon: 'wallet-outline' },
  { name: 'repeat', icon: 'repeat-outline' },
] as const;

function ImportIntroduction() {
  const { t } = useTranslation();
  return (
    // Focusable, so that a keyboard can scroll it in a browser.
    <View tabIndex={0} className="grow">
      <EmptyState
        icon="document-attach-outline"
        title={t('customerImport.headline')}
        message={t('customerImport.limits')}
      />
      <ListCard>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`customerImport.tips.${name}.title`)}
            subtitle={t(`customerImport.tips.${name}.message`)}
            leading={<IconTile icon={icon} tone="info" />}
          />
        ))}
      </ListCard>
    </View>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const canImport = useCanWrite('manageBusiness');
  const { isOffline } = useRequiresConnection();
  const { draft, result, error, isReading, isImporting, chooseFile, changePreview, startImport } =
    useCustomerImport();

  function renderContent() {
    if (!draft) return isReading ? <SkeletonList /> : <ImportIntroduction />;
    if (isImporting) return <ImportProgressCard importId={draft.id} newCount={draft.preview.newCount} />;
    return <ImportPreviewView preview={draft.preview} isReading={isReading} onChange={changePreview} />;
  }

  function renderButton() {
    if (result)
      return (
        <Button
          label={t('customerImport.showCustomers')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Customers' })}
        />
      );
    if (!draft)
      return (
        <Button
          key="choose"
          label={t('customerImport.chooseFile')}
          icon="folder-open-outline"
          isDisabled={isOffline}
          onPress={chooseFile}
        />
      );
    const { newCount, skippedCount, errorCount } = draft.preview;
    // With no new customer, the import still lists each row that it leaves out.
    const hasRows = newCount + skippedCount + errorCount > 0;
    return (
      <Button
        label={
          newCount > 0
            ? t('customerImport.start', { count: newCount, formattedCount: formatNumber(newCount) })
            : t('common.continue')
        }
        isDisabled={isOffline || !hasRows}
        isLoading={isReading || isImporting}
        onPress={startImport}
      />
    );
  }

  return (
    <Screen
      title={t('customerImport.title')}
      subtitle={draft?.file.name}
      onBack={navigation.goBack}
      scrolls={!result}
      actions={
        draft &&
        !isImporting &&
        !isReading && (
          <IconButton
            icon="folder-open-outline"
            label={t('customerImport.chooseAnotherFile')}
            onPress={chooseFile}
          />
        )
      }
      footer={
        canImport && (
          <>
            <ErrorNotice error={error} />
            {renderButton()}
          </>
        )
      }
    >
      {result ? (
        <ImportResultView result={result} />
      ) : (
        <>
          <ReadOnlyNotice />
          <ConnectionNotice />
          {renderContent()}
        </>
      )}
    </Screen>
  );
}
