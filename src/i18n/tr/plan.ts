import type * as english from '../en/plan';
import type { Translation } from '../translation';

export const plan: Translation<typeof english.plan> = {
  title: 'Abonelik ve paketler',
  choose: 'Abonelik seç',
  statuses: {
    trial: 'Ücretsiz deneme',
    active: 'Abonelik aktif',
    expired: 'Süresi doldu',
  },
  daysLeft_one: '{{count}} gün kaldı',
  daysLeft_other: '{{count}} gün kaldı',
  explanations: {
    trial:
      'Tüm özellikler {{date}} tarihine kadar ücretsiz. Şimdi alacağınız abonelik deneme bitince başlar.',
    active: '{{date}} tarihine kadar ödendi. Kendiliğinden yenilenmez; yeni abonelik sürenin sonuna eklenir.',
    expired:
      'Süreniz {{date}} tarihinde doldu. Hiçbir şey silinmedi: kayıtlarınıza bakabilirsiniz, müşteriler de siparişlerini takip edebilir. Değişiklik yapmak için abonelik alın.',
  },
  endingSoon_one: 'Süreniz bir gün içinde doluyor; ardından yeni kayıt giremezsiniz.',
  endingSoon_other: 'Süreniz {{count}} gün sonra doluyor; ardından yeni kayıt giremezsiniz.',
  smsCredits: 'SMS kredisi',
  freeStorage: 'Boş alan',
  kinds: {
    plan: 'Abonelikler',
    sms: 'SMS paketleri',
    storage: 'Depolama paketleri',
  },
  packageNames: {
    plan: '{{amount}} aylık abonelik',
    sms: '{{amount}} SMS kredisi',
    storage: '{{amount}} GB depolama',
  },
  buy: 'Satın al',
  pending: 'Havale bekleniyor',
  history: 'Geçmiş alımlar',
  unavailableTitle: 'Henüz satışta paket yok',
  unavailableMessage:
    'Bu sunucuda fiyatlar ve banka bilgileri tanımlanmamış. Sunucuyu işleten kişiye başvurun.',
  transferTitle: 'Havale/EFT ile ödeyin',
  transferMessage: 'Havalenin açıklamasına referans kodunu yazın. Ödemeniz onaylanınca paketiniz tanımlanır.',
  reference: 'Referans kodu',
  amount: 'Tutar',
  recipient: 'Alıcı',
  cancel: 'Talebi iptal et',
  keep: 'Vazgeç',
  cancelTitle: 'Talep iptal edilsin mi?',
  cancelMessage: 'Parayı gönderdiyseniz talebi iptal etmeyin.',
};
