import type { TFunction } from 'i18next';
import { mixed, object, type ObjectSchema, string } from 'yup';

import type { BusinessUpdate } from '../../api/business/business.api';
import { buildPhoneRule, buildTextRule, type Option } from '../../components';
import type { AddressLocation } from '../../domain/geography';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { formatPhoneNumber } from '../../domain/phone';
import type { Business } from '../../domain/records';
import { type Language, LANGUAGES } from '../../i18n';

const TIME_ZONE_KEYS = {
  'Europe/Istanbul': 'turkey',
  'Asia/Famagusta': 'northernCyprus',
  'Asia/Baku': 'azerbaijan',
  'Europe/Berlin': 'centralEurope',
  'Europe/London': 'unitedKingdom',
} as const;

export interface BusinessValues {
  name: string;
  phone: string;
  addressText: string;
  location: AddressLocation | null;
  language: Language;
  timeZone: string;
  discountLimitPercent: string;
}

export function listTimeZoneOptions(t: TFunction, currentTimeZone: string): Option<string>[] {
  const options = Object.entries(TIME_ZONE_KEYS).map(([value, key]) => ({
    value,
    label: t(`businessDetails.timeZones.${key}`),
  }));
  return currentTimeZone in TIME_ZONE_KEYS
    ? options
    : [...options, { value: currentTimeZone, label: currentTimeZone }];
}

export function buildBusinessSchema(t: TFunction): ObjectSchema<BusinessValues> {
  return object({
    name: buildTextRule(t),
    phone: buildPhoneRule(t, { isRequired: false }),
    addressText: buildTextRule(t, { isRequired: false, maxLength: MAX_NOTE_LENGTH }),
    location: mixed<AddressLocation>().nullable().defined(),
    language: string().oneOf(LANGUAGES).required(),
    timeZone: string().required(),
    discountLimitPercent: string()
      .transform((text: string) => text.replace(/[%\s]/g, ''))
      .defined()
      .matches(/^(100|\d{1,2})$/, t('validation.integerRange', { min: 0, max: 100 })),
  });
}

export function getBusinessValues({
  name,
  phone,
  addressText,
  lat,
  lng,
  language,
  timeZone,
  discountLimitPercent,
}: Business): BusinessValues {
  return {
    name,
    phone: phone ? formatPhoneNumber(phone) : '',
    addressText,
    location: lat === null || lng === null ? null : { lat, lng, isApproximate: false },
    language,
    timeZone,
    discountLimitPercent: String(discountLimitPercent),
  };
}

export function buildBusinessUpdate({ location, ...values }: BusinessValues): BusinessUpdate {
  return {
    ...values,
    phone: values.phone || null,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    discountLimitPercent: Number(values.discountLimitPercent),
  };
}
