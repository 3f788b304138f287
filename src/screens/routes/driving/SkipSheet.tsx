import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  BottomSheet,
  Button,
  buildTextRule,
  ChipRow,
  ErrorNotice,
  FieldFrame,
  FilterChip,
  FormTextField,
} from '../../../components';
import { DateChips } from '../../../containers/DateChips';
import { useSheetForm } from '../../../containers/useSheetForm';
import { addDays } from '../../../domain/dates';
import type { Route } from '../../../domain/routes/route';
import { buildSkipMutations } from '../../../domain/routes/routeMutations';
import type { Stop } from '../../../domain/routes/stops';
import { useToday } from '../../../store/session/sessionHooks';
import { useSaveMutations } from '../../../store/sync/syncHooks';
import { getStopName } from '../stops/routeText';

const USUAL_REASONS = ['notHome', 'postponed', 'addressNotFound', 'outOfTime'] as const;

interface SkipSheetProps {
  isVisible: boolean;
  route: Route;
  stop: Stop | null;
  onClose: () => void;
}

export function SkipSheet({ isVisible, route, stop, onClose }: SkipSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveMutations = useSaveMutations();
  const today = useToday();
  // A visit that is due by the route's own day would join the route again.
  const firstDate = addDays(route.date > today ? route.date : today, 1);
  const { form, saveError, isSaving, handleSubmit } = useSheetForm({
    isVisible,
    initialValues: { reason: '', date: firstDate },
    schema: object({
      reason: buildTextRule(t, { isRequired: false }).required(t('skipStop.reasonRequired')),
      date: string().required(),
    }),
    onSubmit: (values) => stop && saveMutations(buildSkipMutations(route, stop, values)),
    onClose,
  });
  const [reason, date] = useWatch({ control: form.control, name: ['reason', 'date'] });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('skipStop.title')}
      subtitle={stop ? getStopName(t, stop) : undefined}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button variant="dark" label={t('skipStop.confirm')} isLoading={isSaving} onPress={handleSubmit} />
        </>
      }
    >
      <ChipRow wraps>
        {USUAL_REASONS.map((key) => t(`skipStop.reasons.${key}`)).map((label) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={label === reason}
            onPress={() => form.setValue('reason', label, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField form={form} name="reason" label={t('skipStop.reason')} />
      <FieldFrame label={t('skipStop.newDate')}>
        <DateChips
          title={t('skipStop.newDate')}
          firstDate={firstDate}
          minimumDate={firstDate}
          value={date}
          onChange={(newDate) => form.setValue('date', newDate)}
        />
      </FieldFrame>
    </BottomSheet>
  );
}
