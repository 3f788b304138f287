export const join = {
  link: 'I have an invitation code',
  title: 'Join your team',
  code: 'Invitation code',
  codeHeadline: 'Enter your code',
  codeMessage: 'Your administrator sends it by e-mail or WhatsApp.',
  codeInvalid: 'Enter all 10 letters and digits of the code',
  accountMessage: 'Your role: {{role}}. You will sign in with {{email}}.',
  submit: 'Join',
};

export const passwordReset = {
  link: 'Forgot your password?',
  title: 'Reset password',
  emailMessage: 'Enter the address that you sign in with, and we will e-mail you a code.',
  sendCode: 'Send code',
  codeHeadline: 'Check your e-mail',
  codeMessage: 'If {{email}} has an account, a code is on its way. It works for 30 minutes.',
  code: 'Code',
  submit: 'Save and sign in',
  resend: 'Send another code',
  resent: 'Another code has been requested',
};

export const profile = {
  title: 'Profile and password',
  access: 'Your access',
  changeName: 'Change name',
  changePassword: 'Change password',
  passwordHint: 'Your other devices will be signed out',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordChanged: 'Password changed',
};

export const deletion = {
  title: 'Delete account',
  warning: 'This deletes the whole business, and cannot be undone.',
  consequences: {
    records: 'Every customer, order, payment and open balance is deleted.',
    media: 'Photos and videos are deleted, and printed QR codes stop working.',
    staff: 'All staff accounts are deleted, with yours.',
    plan: 'Remaining plan days and SMS credits are lost.',
  },
  exportFirst: 'Download your records first',
  nameHint: 'To confirm, type {{name}}',
  nameMismatch: 'This is not the name of your business',
  submit: 'Delete everything',
  deleted: 'Your business has been deleted',
};
