import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipRow, FieldFrame, FilterChip, SegmentedControl, TextField } from '../../components';
import {
  MAX_FOOTER_LENGTH,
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

export function TemplateControls({ type, template, hasLogo, onChange }: TemplateControlsProps): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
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
    <Card className="gap-4">
      <FieldFrame label={t('templates.paperWidth')}>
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
        <ChipRow wraps>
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
      <TextField
        label={t('templates.footerText')}
        placeholder={t('templates.footerPlaceholder')}
        hint={`${template.footerText.length} / ${MAX_FOOTER_LENGTH}`}
        value={template.footerText}
        maxLength={MAX_FOOTER_LENGTH}
        returnKeyType="done"
        onChangeText={(footerText) => onChange({ ...template, footerText })}
      />
    </Card>
  );
}
