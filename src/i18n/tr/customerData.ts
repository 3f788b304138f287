import type * as english from '../en/customerData';
import type { Translation } from '../translation';

export const customerImport: Translation<typeof english.customerImport> = {
  title: 'Müşterileri içe aktar',
  listActions: 'Müşteri listesi',
  headline: 'Listenizi Excel’den getirin',
  limits: 'XLSX veya CSV, en fazla 50.000 satır ve 20 MB. Kaydetmeden önce önizlemeyi görürsünüz.',
  tips: {
    columns: {
      title: 'Ad ve telefon yeterli',
      message: 'Adres, not ve borç da okunur. Sütun sırası fark etmez.',
    },
    debts: { title: 'Borçlar da gelir', message: 'Her biri önceki bakiye olarak işlenir. SMS gönderilmez.' },
    repeat: { title: 'Tekrar aktarabilirsiniz', message: 'Kirkit’te kayıtlı numaralar atlanır.' },
  },
  chooseFile: 'Dosya seç',
  chooseAnotherFile: 'Başka dosya seç',
  sheet: 'Sayfa',
  columns: 'Sütunlar',
  column: '{{number}}. sütun',
  fields: {
    name: 'Ad',
    surname: 'Soyad',
    phone: 'Telefon',
    secondPhone: 'İkinci telefon',
    address: 'Adres',
    neighbourhood: 'Mahalle',
    addressLabel: 'Adres başlığı',
    directions: 'Adres tarifi',
    location: 'Koordinatlar',
    balance: 'Borç',
    refundDue: 'İade edilecek',
    recordId: 'Kirkit kimliği',
    notes: 'Notlar',
    ignored: 'Aktarılmaz',
  },
  missingFields: 'Şu bilginin hangi sütunda olduğunu aşağıdan seçin: {{names}}.',
  repeatedFields: 'Birden fazla sütun {{names}} olarak seçili. Yanlış olana dokunup değiştirin.',
  newCount: 'Yeni',
  skippedCount: 'Atlanan',
  errorCount: 'Hatalı',
  totalDebt: 'Borçların toplamı {{amount}}',
  totalRefundDue: 'İade edileceklerin toplamı {{amount}}',
  debtHint: 'Aktarmadan önce kendi listenizle karşılaştırın.',
  skippedHint: 'Kirkit’te kayıtlı müşteriler atlanır. Bilgileri ve borçları değişmez.',
  firstCustomers: 'İlk müşteriler',
  refusedRows: 'Aktarılmayan satırlar',
  moreErrors: 'Hatalı satırların tamamı aktarımdan sonra listelenir.',
  start_one: '{{formattedCount}} müşteriyi aktar',
  start_other: '{{formattedCount}} müşteriyi aktar',
  checking: 'Dosya kontrol ediliyor',
  importing: 'Aktarılıyor',
  progressHint:
    'Ekibiniz çalışmaya devam edebilir. İşlem yarıda kalırsa aynı dosyayı tekrar aktarın; kimse iki kez eklenmez.',
  finished: 'Aktarım tamamlandı',
  finishedMessage: 'Müşterileriniz artık tüm cihazlarda.',
  finishedWithErrors: 'Aşağıdaki satırları dosyanızda düzeltip tekrar aktarın. Kimse iki kez eklenmez.',
  showCustomers: 'Müşterileri göster',
  row: '{{row}}. satır',
  causes: {
    ambiguousBalance: '“{{value}}” borcu iki türlü okunabiliyor. Kuruşuyla birlikte yazın.',
    extraCells: '“{{value}}” son sütunun dışında kalıyor. Fazladan virgül veya noktalı virgül olabilir.',
    invalidBalance: '“{{value}}” geçerli bir TL tutarı değil.',
    invalidLocation: '“{{value}}” geçerli bir enlem ve boylam değil.',
    invalidPhone: '“{{value}}” alan koduyla yazılmış geçerli bir numara değil.',
    knownPhone: 'Bu numara {{value}} adına kayıtlı. Adı ve borcu değiştirilmedi.',
    missingName: 'Ad boş.',
    missingPhone: 'Telefon numarası boş.',
    negativeBalance:
      '“{{value}}” eksi bir tutar. Müşteriye borcunuzu eksi işareti olmadan “İade edilecek” adlı bir sütuna yazın.',
    repeatedPhone: 'Aynı numara {{value}}. satırda farklı bilgilerle geçiyor. İki satırı birleştirin.',
    shortenedPhone: 'Excel numarayı “{{value}}” olarak kısaltmış. Bunun yerine XLSX dosyasını aktarın.',
    textTooLong: '“{{value}}…” çok uzun. Ad en fazla 120, adres ve not 2.000 karakter olabilir.',
    tooManyAddresses: 'Bir müşterinin en fazla 100 adresi olabilir.',
  },
};

export const dataExport: Translation<typeof english.dataExport> = {
  title: 'Excel’e aktar',
  headline: 'Verileriniz sizindir',
  message: 'Deneme süreniz veya aboneliğiniz bitse de istediğiniz zaman kopyasını alabilirsiniz.',
  everything: {
    label: 'Tüm veriler',
    description:
      'Müşteriler, siparişler, ödemeler, kasa defteri, SMS, fiyatlar ve personel. Fotoğraf ve videoların yalnızca listesi yer alır.',
    fileName: 'kirkit',
  },
  customers: {
    label: 'Yalnızca müşteriler',
    description: 'Adresler, notlar ve borçlar; yeniden içe aktarılabilecek biçimde.',
    fileName: 'kirkit-musteriler',
  },
  privacy: 'Dosyada kişisel veriler bulunur. Güvenli bir yerde saklayın.',
  start: 'Dışa aktar',
};

export const merging: Translation<typeof english.merging> = {
  title: 'Müşterileri birleştir',
  action: 'Başka müşteriyle birleştir',
  duplicates: 'Mükerrer müşteriler',
  notice_one: '{{count}} numara birden fazla kez kayıtlı.',
  notice_other: '{{count}} numara birden fazla kez kayıtlı.',
  show: 'İncele',
  listHint: 'Bu müşterilerin telefon numarası aynı. Aynı kişiyse birleştirin.',
  review: 'Karşılaştır ve birleştir',
  emptyTitle: 'Mükerrer kayıt yok',
  emptyMessage: 'Kayıtlı bir numarayla yeni müşteri eklenirse ikisi de burada görünür.',
  mergeWith: 'Birleştirilecek müşteri',
  searchTitle: 'Diğer kaydı bulun',
  searchMessage: 'Adın bir kısmıyla veya numaranın son haneleriyle arayın.',
  keepWhich: 'Hangi ad kalsın?',
  afterwards: 'Birleştirince',
  keepsEverything:
    'Tüm siparişler, adresler, notlar, ödemeler ve numaralar korunur. Cihazlarda bekleyen değişiklikler de kaybolmaz.',
  merge: 'Birleştir',
  confirmTitle: 'Müşteriler birleştirilsin mi?',
  confirmMessage: '{{duplicateName}} kaydındaki her şey {{name}} kaydına taşınır. Bu işlem geri alınamaz.',
  merged: 'Müşteriler birleştirildi',
};

export const erasure: Translation<typeof english.erasure> = {
  action: 'Kişisel verileri sil',
  hint: 'Müşterinin talebi üzerine (KVKK)',
  confirmTitle: '{{name}} adlı müşterinin verileri silinsin mi?',
  confirmMessage:
    'Ad, numaralar, adresler, notlar, fotoğraflar, videolar ve SMS metinleri cihazlardan da silinir. Tutarlar hesaplarda kalır. Bu işlem geri alınamaz.',
  balanceWarning: '{{amount}} tutarındaki bakiye isimsiz olarak açık kalır.',
  confirm: 'Sil',
  erased: 'Kişisel veriler silindi',
};

export const contacts: Translation<typeof english.contacts> = {
  save: 'Rehbere kaydet',
  saved: 'Rehbere kaydedildi',
  alreadySaved: 'Rehberinizde zaten kayıtlı',
  saveAll: 'Tümünü rehbere kaydet',
  saveAllHint: 'Kimin aradığını görün',
  saveAllMessage:
    'Kirkit tüm müşterileri bu telefonun rehberine ekler ve güncel tutar. Kendi kayıtlarınıza dokunulmaz.',
  savingAll: 'Rehbere kaydediliyor. Çalışmaya devam edebilirsiniz.',
  savedAll: 'Rehberiniz güncel',
  stop: 'Rehberi güncellemeyi durdur',
  stopHint: 'Kaydedilenler telefonda kalır',
  stopped: 'Rehber artık güncellenmiyor',
  denied: 'Rehbere kaydetmek için telefon ayarlarından izin verin.',
  failed: 'Telefon rehberi güncellenemedi. Tekrar deneyin.',
};
