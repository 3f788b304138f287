import type * as english from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english.auth> = {
  headline: 'Alımdan tahsilata her halı takipte',
  benefits: {
    labels: 'Her halıya karekodlu etiket',
    routes: 'Her araca en kısa rota',
    money: 'İnternet yokken de her kuruş kayıtta',
  },
  startTrial: '14 gün ücretsiz dene',
  trialNotice: 'Tüm özellikler 14 gün ücretsiz. Kart bilgisi gerekmez.',
  registerTitle: 'İşletmenizi kaydedin',
  register: 'Hesap oluştur',
  signIn: 'Giriş yap',
  signInHeadline: 'Hoş geldiniz',
  signInHint: 'Personel, davet edildiği e-posta adresiyle girer.',
  sessionExpired: 'Oturumunuz sona erdi. Yeniden giriş yaptığınızda bekleyen değişiklikler gönderilir.',
  businessName: 'İşletme adı',
  displayName: 'Adınız soyadınız',
  email: 'E-posta',
  password: 'Şifre',
  passwordHint: 'En az 8 karakter',
  goToSignIn: 'Zaten hesabım var',
  goToRegister: 'Yeni işletme kaydet',
};
