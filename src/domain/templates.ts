import type { Schemas } from './records';

export type TemplateType = Schemas['TemplateType'];
export type TemplateField = Schemas['TemplateField'];
export type TemplateSettings = Schemas['TemplateSettings'];

export const MAX_FOOTER_LENGTH = 120;

/** The fields that each template can show or hide, in the order of printing. */
export const OPTIONAL_FIELDS: Record<TemplateType, TemplateField[]> = {
  label: [
    'logo',
    'businessName',
    'businessPhone',
    'customerName',
    'customerPhone',
    'customerAddress',
    'itemSize',
    'itemNote',
    'dates',
  ],
  receipt: [
    'logo',
    'businessName',
    'businessPhone',
    'businessAddress',
    'dates',
    'customerName',
    'customerPhone',
    'customerAddress',
    'itemSize',
    'itemNote',
    'payments',
    'qrCode',
  ],
};

/** Used until the business saves its own. A label travels in public, so it has no phone or address. */
export const DEFAULT_TEMPLATES: Record<TemplateType, TemplateSettings> = {
  label: {
    paperMm: 58,
    fields: ['logo', 'businessName', 'customerName', 'itemSize', 'itemNote', 'dates'],
    footerText: '',
  },
  receipt: {
    paperMm: 58,
    fields: OPTIONAL_FIELDS.receipt.filter(
      (field) => field !== 'customerPhone' && field !== 'customerAddress',
    ),
    footerText: '',
  },
};
