import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/PendingScreen';
import type { TemplateType } from '../../domain/templates';
import { useGetPrintDesignQuery } from '../../store/printing/printingEndpoints';
import { TemplateEditor } from './TemplateEditor';

function TemplateScreen({ type }: { type: TemplateType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: design, error, refetch } = useGetPrintDesignQuery(undefined);

  if (design) return <TemplateEditor type={type} design={design} />;
  return (
    <PendingScreen
      title={t(`templates.${type}`)}
      onBack={navigation.goBack}
      error={error}
      onRetry={refetch}
    />
  );
}

export function LabelTemplateScreen(): ReactNode {
  return <TemplateScreen type="label" />;
}

export function ReceiptTemplateScreen(): ReactNode {
  return <TemplateScreen type="receipt" />;
}
