import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/PendingScreen';
import type { TemplateType } from '../../domain/templates';
import { useGetPrintDesignQuery } from '../../store/printing/printingEndpoints';
import { usePullToRefresh, useSyncStatus } from '../../store/sync/syncHooks';
import { TemplateEditor } from './TemplateEditor';

function TemplateScreen({ type }: { type: TemplateType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasCaughtUp, lastError } = useSyncStatus();
  const { onRefresh } = usePullToRefresh();
  const { data: design, error } = useGetPrintDesignQuery(undefined);

  // Before the first pull, `design` holds the defaults, and saving them would replace the business's template.
  if (design && hasCaughtUp) return <TemplateEditor type={type} design={design} />;
  return (
    <PendingScreen
      title={t(`templates.${type}`)}
      onBack={navigation.goBack}
      error={error ?? lastError}
      onRetry={onRefresh}
    />
  );
}

export function LabelTemplateScreen(): ReactNode {
  return <TemplateScreen type="label" />;
}

export function ReceiptTemplateScreen(): ReactNode {
  return <TemplateScreen type="receipt" />;
}
