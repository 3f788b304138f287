import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  QuotaMeter,
  Screen,
  Text,
  useToast,
} from '../../components';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useGetDeviceSetupQuery, useHideSetupMutation } from '../../store/setup/setupEndpoints';
import { useSetupSteps } from './useSetupSteps';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { steps, doneCount } = useSetupSteps();
  const { data: device } = useGetDeviceSetupQuery(undefined);
  const [hideSetup] = useHideSetupMutation();
  const isComplete = doneCount === steps.length;
  const handleHide = () => hideSetup(undefined).unwrap().then(navigation.goBack, showError);

  return (
    <Screen title={t('setup.title')} onBack={navigation.goBack}>
      <ReadOnlyNotice />
      <Card className="gap-3">
        <QuotaMeter
          variant="progress"
          label={t(isComplete ? 'setup.completeHeadline' : 'setup.headline')}
          detail={t('setup.progress', { doneCount, stepCount: steps.length })}
          used={doneCount}
          total={steps.length}
        />
        <Text variant="small" color="secondary">
          {t(isComplete ? 'setup.completeMessage' : 'setup.message')}
        </Text>
      </Card>
      <ListCard>
        {steps.map(({ name, icon, routeName, isDone }) => (
          <ListRow
            key={name}
            title={t(`setup.steps.${name}.title`)}
            subtitle={isDone ? t('common.done') : t(`setup.steps.${name}.description`)}
            leading={
              isDone ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon={icon} tone="info" />
            }
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
      {device?.isHidden === false && !isComplete && (
        <Button label={t('setup.hide')} variant="text" size="small" onPress={handleHide} />
      )}
    </Screen>
  );
}
