import type { components } from '../openapi';

declare module '../navigation' {
  interface StackParams {
    Notifications: undefined;
    SmsSettings: undefined;
    SmsCredits: undefined;
    SmsTemplate: { type: components['schemas']['SmsTemplateType'] };
  }
}
