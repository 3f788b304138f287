import type { Schemas } from '../../domain/records';
import type { TemplateSettings, TemplateType } from '../../domain/templates';
import type { HttpClient } from '../httpClient';

export function putTemplate(
  httpClient: HttpClient,
  { type, settings }: { type: TemplateType; settings: TemplateSettings },
): Promise<Schemas['Template']> {
  return httpClient.request({ method: 'PUT', url: `/templates/${type}`, data: settings });
}

export function putLogo(httpClient: HttpClient, data: Schemas['LogoUpload']): Promise<Schemas['Logo']> {
  return httpClient.request({ method: 'PUT', url: '/business/logo', data });
}

export function deleteLogo(httpClient: HttpClient): Promise<void> {
  return httpClient.request({ method: 'DELETE', url: '/business/logo' });
}
