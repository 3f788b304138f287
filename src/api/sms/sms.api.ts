import type { Schemas } from '../../domain/records';
import type { SmsLog, SmsSettings, SmsTemplateType } from '../../domain/sms';
import type { HttpClient } from '../httpClient';

export type SmsCreate = Schemas['SmsCreate'] & { orderId: string };
export type SmsOptions = Schemas['SmsOptions'];
export type SmsCreditPage = Schemas['SmsCreditPage'];
export type SmsTemplateUpdate = Partial<Schemas['SmsTemplateUpdate']> & { type: SmsTemplateType };

export function fetchSmsSettings(httpClient: HttpClient): Promise<SmsSettings> {
  return httpClient.request({ method: 'GET', url: '/sms/settings' });
}

export function patchSmsTemplate(
  httpClient: HttpClient,
  { type, ...data }: SmsTemplateUpdate,
): Promise<SmsSettings> {
  return httpClient.request({ method: 'PATCH', url: `/sms/templates/${type}`, data });
}

export function fetchSmsCredits(httpClient: HttpClient, cursor: string | null): Promise<SmsCreditPage> {
  return httpClient.request({ method: 'GET', url: '/sms/credits', params: { cursor } });
}

export function fetchSmsOptions(httpClient: HttpClient, orderId: string): Promise<SmsOptions> {
  return httpClient.request({ method: 'GET', url: `/orders/${orderId}/sms-options` });
}

export function postSms(httpClient: HttpClient, { orderId, ...data }: SmsCreate): Promise<SmsLog> {
  return httpClient.request({ method: 'POST', url: `/orders/${orderId}/sms`, data });
}

export function postSmsResend(httpClient: HttpClient, smsId: string): Promise<SmsLog> {
  return httpClient.request({ method: 'POST', url: `/sms/${smsId}/resend` });
}
