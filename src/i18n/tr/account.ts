import type * as english from '../en/account';
import type { Translation } from '../translation';

export const join: Translation<typeof english.join> = {
  link: 'Davet kodum var',
  title: 'Ekibe katılın',
  code: 'Davet kodu',
  codeHeadline: 'Kodunuzu girin',
  codeMessage: 'Yöneticiniz kodu e-posta veya WhatsApp ile gönderir.',
  codeInvalid: 'Kod 10 karakterdir; tamamını girin',
  accountMessage: 'Göreviniz: {{role}}. Girişte {{email}} adresini kullanacaksınız.',
  submit: 'Katıl',
};

export const passwordReset: Translation<typeof english.passwordReset> = {
  link: 'Şifrenizi mi unuttunuz?',
  title: 'Şifre sıfırlama',
  emailMessage: 'Giriş yaptığınız adresi yazın, size e-postayla bir kod gönderelim.',
  sendCode: 'Kod gönder',
  codeHeadline: 'E-postanıza bakın',
  codeMessage: '{{email}} kayıtlıysa bu adrese bir kod gönderdik. Kod 30 dakika geçerlidir.',
  code: 'Kod',
  submit: 'Kaydet ve giriş yap',
  resend: 'Yeni kod gönder',
  resent: 'Yeni kod istendi',
};

export const profile: Translation<typeof english.profile> = {
  title: 'Profil ve şifre',
  access: 'Yetkileriniz',
  changeName: 'Adımı değiştir',
  changePassword: 'Şifremi değiştir',
  passwordHint: 'Diğer cihazlarınızdaki oturumlar kapanır',
  currentPassword: 'Mevcut şifre',
  newPassword: 'Yeni şifre',
  passwordChanged: 'Şifre değiştirildi',
};

export const deletion: Translation<typeof english.deletion> = {
  title: 'Hesabı sil',
  warning: 'İşletmenin tamamı silinir ve bu işlem geri alınamaz.',
  consequences: {
    records: 'Tüm müşteriler, siparişler, ödemeler ve açık bakiyeler silinir.',
    media: 'Fotoğraf ve videolar silinir, basılı karekodlar çalışmaz.',
    staff: 'Sizinkiyle birlikte tüm personel hesapları silinir.',
    plan: 'Kalan abonelik günleri ve SMS kredileri kaybolur.',
  },
  exportFirst: 'Önce kayıtlarınızı indirin',
  nameHint: 'Onaylamak için {{name}} yazın',
  nameMismatch: 'İşletmenizin adıyla eşleşmiyor',
  submit: 'Her şeyi sil',
  deleted: 'İşletmeniz silindi',
};
