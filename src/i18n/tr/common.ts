import type * as english from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english.common> = {
  add: 'Ekle',
  all: 'Tümü',
  allowInBrowser: 'Tarayıcının adres çubuğundaki simgeden izin verip sayfayı yenileyin.',
  back: 'Geri',
  cancel: 'Vazgeç',
  change: 'Değiştir',
  choose: 'Seçin',
  clearField: 'Temizle: {{label}}',
  clearSearch: 'Aramayı temizle',
  close: 'Kapat',
  continue: 'Devam et',
  decrease: 'Azalt: {{label}}',
  delete: 'Sil',
  discard: 'Kaydetmeden çık',
  discardMessage: 'Yazdıklarınız henüz kaydedilmedi.',
  discardTitle: 'Kaydetmeden çıkılsın mı?',
  done: 'Tamam',
  edit: 'Düzenle',
  hideText: 'Yazdığımı gizle',
  increase: 'Artır: {{label}}',
  keepEditing: 'Düzenlemeye devam et',
  loadFailed: 'Yüklenemedi',
  loading: 'Yükleniyor',
  more: 'Diğer işlemler',
  nextMonth: 'Sonraki ay',
  noResults: 'Sonuç bulunamadı',
  note: 'Not',
  openSettings: 'Ayarları aç',
  optional: 'İsteğe bağlı',
  other: 'Diğer',
  pendingSync: 'Gönderilmeyi bekliyor',
  previousMonth: 'Önceki ay',
  remove: 'Kaldır',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  saved: 'Kaydedildi',
  share: 'Paylaş',
  showText: 'Yazdığımı göster',
  stage: 'Aşama',
  today: 'Bugün',
  tomorrow: 'Yarın',
  trialDaysLeft_one: 'Deneme: {{count}} gün kaldı',
  trialDaysLeft_other: 'Deneme: {{count}} gün kaldı',
  yesterday: 'Dün',
  draftRestored: 'Kaydedilmemiş taslağınız açıldı.',
};

export const validation: Translation<typeof english.validation> = {
  amount: '250 veya 1.250,50 gibi bir tutar girin',
  amountTooLarge: 'Bu tutar çok büyük',
  email: 'ad@ornek.com gibi bir e-posta adresi girin',
  integerRange: '{{min}} ile {{max}} arasında bir tam sayı girin',
  passwordTooLong:
    'Bu şifre çok uzun. En fazla {{max}} karakter kullanın; ç, ğ, ı, ö, ş ve ü ikişer sayılır.',
  passwordTooShort: 'En az {{min}} karakter kullanın',
  phone: 'Numarayı alan koduyla birlikte girin, örneğin 0532 123 45 67',
  positiveAmount: 'Sıfırdan büyük bir tutar girin',
  required: 'Bu alanı doldurun',
  tooLong: 'En fazla {{max}} karakter kullanın',
};

export const stages: Translation<typeof english.stages> = {
  pickup: 'Alınacak',
  washing: 'Yıkamada',
  distribution: 'Dağıtımda',
  delivered: 'Teslim edildi',
  cancelled: 'İptal edildi',
};

export const roles: Translation<typeof english.roles> = {
  admin: 'Yönetici',
  callcenter: 'Çağrı merkezi',
  field: 'Saha personeli',
  plant: 'Tesis personeli',
  accounting: 'Muhasebe',
};

export const modules: Translation<typeof english.modules> = { carpet: 'Halı', upholstery: 'Koltuk' };

export const paymentMethods: Translation<typeof english.paymentMethods> = {
  cash: 'Nakit',
  card: 'Kart',
  transfer: 'Havale',
};

export const pricing: Translation<typeof english.pricing> = { perM2: 'm² başına', perPiece: 'Adet başına' };

export const unitPrices: Translation<typeof english.unitPrices> = {
  perM2: '{{price}} / m²',
  perPiece: '{{price}} / adet',
};

export const tabs: Translation<typeof english.tabs> = {
  orders: 'Siparişler',
  customers: 'Müşteriler',
  routes: 'Rotalar',
  accounts: 'Hesaplar',
  settings: 'Ayarlar',
};
