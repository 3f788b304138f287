import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FieldFrame, FilterChip, SegmentedControl, useIsWide } from '../../components';
import {
  OPTIONAL_FIELDS,
  type TemplateField,
  type TemplateSettings,
  type TemplateType,
} from '../../domain/templates';
import { useBusiness } from '../../store/session/sessionHooks';

const PAPER_WIDTHS_MM = [58, 80] as const;

interface TemplateControlsProps {
  type: TemplateType;
  template: TemplateSettings;
  hasLogo: boolean;
  onChange: (template: TemplateSettings) => void;
}

/** On a phone the fields scroll sideways, so that the preview stays in sight. */
export function TemplateControls({ type, template, hasLogo, onChange }: TemplateControlsProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const isWide = useIsWide();
  const isFilledIn: Partial<Record<TemplateField, boolean>> = {
    logo: hasLogo,
    businessPhone: !!business.phone,
    businessAddress: !!business.addressText,
  };
  const emptyFieldNames = template.fields
    .filter((field) => isFilledIn[field] === false)
    .map((field) => t(`templates.fields.${field}`));

  function handleToggle(toggledField: TemplateField) {
    const fields = OPTIONAL_FIELDS[type].filter(
      (field) => template.fields.includes(field) !== (field === toggledField),
    );
    onChange({ ...template, fields });
  }

  return (
    <>
      <FieldFrame label={t('templates.paperWidth')} hidesLabel={!isWide}>
        <SegmentedControl
          accessibilityLabel={t('templates.paperWidth')}
          options={PAPER_WIDTHS_MM.map((paperMm) => ({
            value: paperMm,
            label: t('templates.paperMm', { paperMm }),
          }))}
          value={template.paperMm}
          onChange={(paperMm) => onChange({ ...template, paperMm })}
        />
      </FieldFrame>
      <FieldFrame
        label={t('templates.shownFields')}
        hint={
          emptyFieldNames.length > 0
            ? t('templates.notSet', { names: emptyFieldNames.join(', ') })
            : undefined
        }
      >
        <ChipRow wraps={isWide}>
          {OPTIONAL_FIELDS[type].map((field) => (
            <FilterChip
              key={field}
              role="checkbox"
              label={t(`templates.fields.${field}`)}
              isSelected={template.fields.includes(field)}
              onPress={() => handleToggle(field)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </>
  );
}
