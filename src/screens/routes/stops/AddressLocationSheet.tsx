import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import { BottomSheet, Button, ErrorNotice } from '../../../components';
import { LocationField } from '../../../containers/LocationField';
import { useSheetForm } from '../../../containers/useSheetForm';
import type { AddressLocation } from '../../../domain/geography';
import { buildLocationMutation } from '../../../domain/routes/routeMutations';
import type { Stop } from '../../../domain/routes/stops';
import { useSaveMutations } from '../../../store/sync/syncHooks';
import { getStopName, joinDetails } from './routeText';

const LOCATION_SCHEMA = object({ location: mixed().nullable() });

interface AddressLocationSheetProps {
  isVisible: boolean;
  stop: Stop | null;
  onClose: () => void;
}

export function AddressLocationSheet({ isVisible, stop, onClose }: AddressLocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveMutations = useSaveMutations();
  const address = stop?.address;
  const { form, saveError, isSaving, handleSubmit, handleClose } = useSheetForm<{
    location: AddressLocation | null;
  }>({
    isVisible,
    initialValues: {
      location: stop?.coordinates ? { ...stop.coordinates, isApproximate: !!address?.isApproximate } : null,
    },
    schema: LOCATION_SCHEMA,
    onSubmit: ({ location }) => address && saveMutations([buildLocationMutation(address, location)]),
    onClose,
  });
  const { field } = useController({ control: form.control, name: 'location' });
  if (!stop || !address) return null;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={getStopName(t, stop)}
      subtitle={joinDetails(address.text, address.neighbourhood)}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button
            label={t('common.save')}
            isDisabled={!form.formState.isDirty}
            isLoading={isSaving}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <LocationField value={field.value} onChange={field.onChange} neighbourhood={address.neighbourhood} />
    </BottomSheet>
  );
}
