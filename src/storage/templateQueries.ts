import type { Schemas } from '../domain/records';
import { DEFAULT_TEMPLATES, type TemplateSettings, type TemplateType } from '../domain/templates';
import { listRecords } from './recordQueries';
import type { SqlConnection } from './sql';

export interface PrintDesign {
  templates: Record<TemplateType, TemplateSettings>;
  logo: Schemas['LogoBitmap'] | null;
}

export async function getPrintDesign(connection: SqlConnection): Promise<PrintDesign> {
  const templates = { ...DEFAULT_TEMPLATES };
  for (const { type, paperMm, fields, footerText } of await listRecords(connection, 'templates')) {
    templates[type] = { paperMm, fields, footerText };
  }
  const [logo] = await listRecords(connection, 'logos');
  return { templates, logo: logo?.bitmap ?? null };
}
