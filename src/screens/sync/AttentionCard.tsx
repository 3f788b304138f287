import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, Text, useConfirm, useToast } from '../../components';
import { isCreation } from '../../domain/mutations/dependents';
import { getErrorMessage, useFormat } from '../../i18n';
import type { QueueEntry } from '../../storage/mutationQueue';
import { useAppDispatch } from '../../store/hooks';
import type { QueueOverview, QueueSubject } from '../../store/sync/queueEndpoints';
import { resolveAttentionItem } from '../../store/sync/syncThunks';
import type { AttentionAction } from '../../sync/attention';
import { ChangeSummary } from './ChangeSummary';
import { describeMutation } from './describeMutation';

const MAX_LISTED_DEPENDENT_COUNT = 5;

interface AttentionCardProps {
  item: QueueOverview['attentionItems'][number];
  subject?: QueueSubject;
  onOpen?: () => void;
}

function getAdviceKey({ mutation, status, errorCode }: QueueEntry) {
  if (status === 'failed') return 'sync.failedAdvice';
  if (mutation.type === 'payment.create') {
    return errorCode === 'invalid_data' ? 'sync.invalidPaymentAdvice' : 'sync.paymentAdvice';
  }
  if (errorCode === 'read_only') return 'sync.readOnlyAdvice';
  if (isCreation(mutation)) return 'sync.creationAdvice';
  return mutation.type === 'order.change_stage' ? 'sync.stageAdvice' : undefined;
}

function DependentList({ dependents }: { dependents: QueueEntry[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hiddenCount = dependents.length - MAX_LISTED_DEPENDENT_COUNT;
  return (
    <View className="gap-1 rounded-field bg-inset p-3">
      <Text variant="label">{t('sync.laterChanges')}</Text>
      {dependents.slice(0, MAX_LISTED_DEPENDENT_COUNT).map(({ mutation }) => {
        const { title, detail } = describeMutation(mutation, t, format);
        return (
          <Text key={mutation.id} variant="small" color="secondary">
            {detail ? `${title} · ${detail}` : title}
          </Text>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="small" color="secondary">
          {t('sync.moreChanges', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

export function AttentionCard({
  item: { entry, dependents, actions },
  subject,
  onOpen,
}: AttentionCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { mutation, status, errorCode } = entry;
  const adviceKey = getAdviceKey(entry);
  const description = describeMutation(mutation, t, format);

  function handleResolve(action: AttentionAction) {
    return dispatch(resolveAttentionItem(mutation.id, action)).catch(showError);
  }

  async function handleDiscard() {
    const question = isCreation(mutation)
      ? { title: t('sync.discardCreationTitle'), message: t('sync.discardCreationMessage') }
      : {
          title: t('sync.discardTitle'),
          message: t('sync.discardMessage', { description: description.title }),
        };
    if (await confirm({ ...question, confirmLabel: t('sync.discardConfirm'), isDestructive: true })) {
      await handleResolve('discard');
    }
  }

  const buttonProps = { size: 'small', className: 'grow' } as const;
  return (
    <Card className="gap-3">
      <ChangeSummary description={description} subject={subject} tone="danger" />
      <Notice
        tone="danger"
        title={status === 'failed' ? t('sync.serverFailed') : getErrorMessage({ code: errorCode })}
        message={adviceKey && t(adviceKey)}
      />
      {dependents.length > 0 && <DependentList dependents={dependents} />}
      <View className="flex-row flex-wrap gap-2">
        {actions.includes('discard') && (
          <Button {...buttonProps} variant="dangerText" label={t('sync.discard')} onPress={handleDiscard} />
        )}
        {onOpen && <Button {...buttonProps} variant="secondary" label={t('sync.open')} onPress={onOpen} />}
        {actions.includes('retry') && (
          <Button {...buttonProps} label={t('common.retry')} onPress={() => handleResolve('retry')} />
        )}
        {actions.includes('acknowledge') && (
          <Button
            {...buttonProps}
            variant="dark"
            label={t('sync.acknowledge')}
            onPress={() => handleResolve('acknowledge')}
          />
        )}
      </View>
    </Card>
  );
}
