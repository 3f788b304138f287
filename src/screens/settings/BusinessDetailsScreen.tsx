import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ErrorNotice,
  FormPhoneField,
  FormSegmentedControl,
  FormSelectField,
  FormTextField,
  Notice,
  Screen,
  SectionLabel,
  useToast,
} from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { LANGUAGE_OPTIONS } from '../../containers/LanguageSheet';
import { LocationField } from '../../containers/LocationField';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useDiscardGuard } from '../../containers/useDiscardGuard';
import { useFormDraft } from '../../containers/useFormDraft';
import { playHapticFeedback } from '../../platform/haptics';
import { useUpdateBusinessMutation } from '../../store/business/businessEndpoints';
import { useBusiness, useCanWrite } from '../../store/session/sessionHooks';
import { LogoCard } from '../printing/LogoCard';
import {
  buildBusinessSchema,
  buildBusinessUpdate,
  getBusinessValues,
  listTimeZoneOptions,
} from './businessForm';

export function BusinessDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const business = useBusiness();
  const canEdit = useCanWrite('manageBusiness');
  const [updateBusiness, { error }] = useUpdateBusinessMutation();
  const form = useForm({
    resolver: yupResolver(buildBusinessSchema(t)),
    defaultValues: getBusinessValues(business),
  });
  const { field: location } = useController({ control: form.control, name: 'location' });
  const { isDraftRestored } = useFormDraft(form, 'business', canEdit);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit(async (values) => {
    const result = await updateBusiness(buildBusinessUpdate(values));
    if (result.error) return;
    playHapticFeedback('success');
    toast.showSuccess(t('common.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('businessDetails.title')}
      onBack={navigation.goBack}
      footer={
        canEdit && (
          <>
            <ConnectionNotice />
            <ErrorNotice error={error} />
            <Button label={t('common.save')} onPress={handleSave} />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      {isDraftRestored && <Notice message={t('common.draftRestored')} />}
      <LogoCard />
      <View pointerEvents={canEdit ? 'auto' : 'none'} className="gap-3">
        <Card className="gap-4">
          <FormTextField
            form={form}
            name="name"
            nextName="phone"
            label={t('auth.businessName')}
            hint={t('businessDetails.nameHint')}
            autoCapitalize="words"
            editable={canEdit}
          />
          <FormPhoneField
            form={form}
            name="phone"
            nextName="addressText"
            label={t('businessDetails.phone')}
            editable={canEdit}
          />
          <FormTextField
            form={form}
            name="addressText"
            label={t('businessDetails.address')}
            multiline
            editable={canEdit}
          />
          <LocationField value={location.value} onChange={location.onChange} />
        </Card>
        <SectionLabel label={t('businessDetails.rules')} className="mt-1" />
        <Card className="gap-4">
          <FormSegmentedControl
            form={form}
            name="language"
            label={t('businessDetails.language')}
            hint={t('businessDetails.languageHint')}
            options={LANGUAGE_OPTIONS}
          />
          <FormTextField
            form={form}
            name="discountLimitPercent"
            label={t('businessDetails.discountLimit')}
            hint={t('businessDetails.discountLimitHint')}
            suffix="%"
            inputMode="numeric"
            editable={canEdit}
          />
          <FormSelectField
            form={form}
            name="timeZone"
            label={t('businessDetails.timeZone')}
            options={listTimeZoneOptions(t, business.timeZone)}
          />
        </Card>
      </View>
    </Screen>
  );
}
