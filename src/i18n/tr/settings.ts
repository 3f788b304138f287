import type * as english from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english.settings> = {
  groups: { business: 'İşletme', data: 'Veriler', device: 'Bu cihaz', account: 'Hesap' },
  language: 'Dil',
  activePlan: 'Abonelik aktif',
  readOnly: 'Kayıt girişi kapalı',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutMessage: 'Yeniden girmek için şifreniz ve internet bağlantısı gerekir.',
  signOutUnsent_one:
    '{{count}} değişiklik henüz sunucuya ulaşmadı. Buradan yeniden giriş yapana kadar bu cihazda bekler.',
  signOutUnsent_other:
    '{{count}} değişiklik henüz sunucuya ulaşmadı. Buradan yeniden giriş yapana kadar bu cihazda bekler.',
};

export const businessDetails: Translation<typeof english.businessDetails> = {
  title: 'İşletme bilgileri',
  nameHint: 'Etiket, fiş ve takip sayfasında görünür',
  phone: 'Telefon',
  address: 'Tesis adresi',
  rules: 'Çalışma düzeni',
  language: 'Müşteri dili',
  languageHint: 'SMS, fiş ve takip sayfasında kullanılır',
  discountLimit: 'Personel indirim sınırı',
  discountLimitHint: 'Çağrı merkezi ve saha personelinin bir siparişte yapabileceği en yüksek indirim',
  timeZone: 'Saat dilimi',
  timeZones: {
    turkey: 'Türkiye',
    northernCyprus: 'Kuzey Kıbrıs',
    azerbaijan: 'Azerbaycan',
    centralEurope: 'Orta Avrupa',
    unitedKingdom: 'Birleşik Krallık',
  },
};

export const priceList: Translation<typeof english.priceList> = {
  title: 'Fiyat listesi',
  add: 'Ürün türü ekle',
  addTitle: 'Yeni ürün türü',
  editTitle: 'Ürün türünü düzenle',
  kind: 'Adı',
  kindExamples: { carpet: 'Örneğin İpek', upholstery: 'Örneğin Köşe takımı' },
  pricing: 'Fiyatlandırma',
  unitPrice: 'Fiyat',
  changeHint: 'Yeni fiyat, bundan sonra eklenen ürünlere uygulanır. Mevcut siparişler değişmez.',
  retire: 'Listeden kaldır',
  retireTitle: '{{kind}} listeden kaldırılsın mı?',
  retireMessage: 'Yeni siparişlerde seçilemez. Mevcut siparişler değişmez.',
  emptyTitle: 'Henüz fiyat yok',
  emptyMessage: 'Yıkadığınız ürünleri ve fiyatlarını ekleyin; personel tek dokunuşla siparişe eklesin.',
  emptyMessageForStaff: 'Yöneticiniz eklediğinde fiyatlar burada görünür.',
};
