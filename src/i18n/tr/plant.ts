import type * as english from '../en/plant';
import type { Translation } from '../translation';

export const scanner: Translation<typeof english.scanner> = {
  viewfinder: 'Kamera: etikete doğrultun',
  typeCode: 'Kodu yaz',
  labelCode: 'Etiket kodu',
  codePlaceholder: 'Kod, örneğin 1042-2',
  submitCode: 'Kodu gir',
  torchOn: 'Feneri aç',
  torchOff: 'Feneri kapat',
  useCamera: 'Kamerayı kullan',
  handheldTitle: 'Okutmaya hazır',
  handheldMessage: 'Etiketi el okuyucusuyla okutun veya kodunu yazın.',
  deniedTitle: 'Kamera izni kapalı',
  deniedMessage: 'Etiket okutmak için ayarlardan izin verin veya kodu yazın.',
  unavailableTitle: 'Kamera kullanılamıyor',
  unavailableMessage: 'Etiketteki kodu yazın veya el okuyucusu kullanın.',
  notSaved: 'Bu okutma kaydedilmedi',
  failures: {
    unreadable: {
      title: 'Bu bir Kirkit etiketi değil',
      message: 'Etiketteki karekodu okutun veya 1042-2 gibi bir kod yazın.',
    },
    unknown: {
      title: 'Etiket tanınmadı',
      message: 'Bu cihazdaki siparişlerden hiçbirine ait değil. Kodu kontrol edin veya ofise sorun.',
    },
    ambiguous: {
      title: 'Bu kod birden fazla halıda var',
      message: 'Bunun yerine karekodu okutun.',
    },
    receipt: { title: 'Bu bir fiş', message: 'Halının üzerindeki etiketi okutun.' },
    removed: {
      title: 'Bu halı siparişinde görünmüyor',
      message: 'Silinmiş veya henüz eşitlenmemiş. Kenara ayırın ve ofise sorun.',
    },
  },
};

export const itemStatuses: Translation<typeof english.itemStatuses> = {
  received: 'Alındı',
  ready: 'Hazır',
  loaded: 'Yüklendi',
  delivered: 'Teslim edildi',
  notCollected: 'Alınmadı',
};

export const plant: Translation<typeof english.plant> = {
  itemTitle: { carpet: 'Halı', upholstery: 'Ürün' },
  status: 'Durum',
  rack: 'Raf',
  rackPlaceholder: 'Örneğin B4',
  statusAndRack: 'Durum ve raf',
  markReady: 'Rafa koy',
  reprintLabel: 'Bu etiketi yazdır',
  otherItems: 'Siparişteki diğer ürünler',
  openOrder: 'Siparişi aç',
  toReturn: 'Geri verilecek',
  appointment: 'Randevu',
  complete: 'Tamamla',
  completeTitle: 'İş tamamlandı mı?',
  completeMessage: 'Sipariş tüm aşamalardan geçer ve teslim edilmiş olur.',
  completeWithoutItems: 'Siparişte ürün olmadığı için ücret yazılmaz.',
  completeConfirm: 'Evet, tamamlandı',
};

export const scanning: Translation<typeof english.scanning> = {
  open: 'Etiket okut',
  modeLabel: 'Okutunca yapılacak iş',
  modes: { open: 'Aç', measure: 'Ölç', ready: 'Hazır', loaded: 'Yükle', delivered: 'Teslim' },
  titles: {
    open: 'Etiket okut',
    measure: 'Halıları ölç',
    ready: 'Rafa koy',
    loaded: 'Halıları yükle',
    delivered: 'Halıları teslim et',
  },
  hints: {
    open: 'Etiketi okutunca halı, fişi okutunca sipariş açılır.',
    measure: 'Etiketi okutun, en ve boyu yazın, sıradakine geçin.',
    ready: 'Rafı yazın, yıkanan her halıyı rafa koyarken okutun.',
    loaded: 'Her halıyı araca yüklerken okutun.',
    delivered: 'Her halıyı müşteriye verirken okutun.',
  },
  applied: { ready: '{{code}} hazır', loaded: '{{code}} yüklendi', delivered: '{{code}} teslim edildi' },
  repeated: {
    ready: '{{code}} zaten hazır',
    loaded: '{{code}} zaten yüklendi',
    delivered: '{{code}} zaten teslim edildi',
  },
  handedBack: '{{code}} geri verildi',
  notDelivered: '{{code}} teslim edildi olarak işaretlenmedi',
  orderProgress: '{{doneCount}} / {{total}}',
  orderComplete: 'Hepsi verildi',
  scannedCount: 'Okutulan · {{count}}',
  deliveringTo: 'Müşteri: {{name}}',
  nextCustomer: 'Sıradaki müşteri',
  warnings: {
    notMeasured: 'Ölçüsü yok, fiyatı da çıkmadı. Ölçmeyi unutmayın.',
    notWashed: 'Hazır olarak işaretlenmemişti. Yıkandığını kontrol edin.',
  },
  refusals: {
    notCollected: {
      title: '{{code}} “Alınmadı” olarak işaretli',
      message: 'Halı buradaysa kaydını açın, Düzenle’den bu işareti kaldırın.',
    },
    alreadyDelivered: {
      title: '{{code}} teslim edilmiş görünüyor',
      message: 'Kenara ayırın ve ofise sorun.',
    },
    notPickedUp: { title: '{{code}} hâlâ alım aşamasında', message: 'Önce siparişi yıkamaya alın.' },
    cancelled: { title: '{{code}} iptal edilen bir siparişe ait', message: 'Müşteriye geri verilecek.' },
    notMeasured: { title: '{{code}} ölçülmedi', message: 'Teslim etmeden önce ölçün.' },
  },
};

export const measuring: Translation<typeof english.measuring> = {
  saveAndNext: 'Kaydet, sıradakini okut',
  pricedPerPiece: '{{code}} adetle fiyatlanır, ölçü gerekmez',
  orderMeasured: 'Tüm ürünler ölçüldü',
  sendPriceSms: 'Fiyat SMS’i gönder',
};

export const handOver: Translation<typeof english.handOver> = {
  titles: { delivery: 'Teslim et', return: 'Geri ver' },
  handOverSome: 'Kısmi teslim',
  scanOrTap: 'Okutun veya seçin',
  confirm: {
    delivery: 'Teslim et ({{selectedCount}} / {{total}})',
    return: 'Geri ver ({{selectedCount}} / {{total}})',
  },
  saved: { delivery: '{{count}} ürün teslim edildi', return: '{{count}} ürün geri verildi' },
  selected: '{{code}} doğru halı',
  alreadySelected: '{{code}} zaten işaretli',
  wrongOrder: '{{code}} bu siparişe ait değil',
  belongsTo: 'Sahibi: {{name}}. Teslim etmeyin.',
  nothingLeft: 'Teslim edilecek ürün yok',
  remainingCount: '{{count}} kaldı',
  remainingTitle_one: 'Kısmen teslim edildi: {{count}} ürün kaldı',
  remainingTitle_other: 'Kısmen teslim edildi: {{count}} ürün kaldı',
  toReturnTitle_one: '{{count}} halı geri verilecek',
  toReturnTitle_other: '{{count}} halı geri verilecek',
};

export const bulk: Translation<typeof english.bulk> = {
  moveStage: 'Aşama ilerlet',
  moveHint: 'Her sipariş bir sonraki aşamasına geçer.',
  orderCount_one: '{{count}} sipariş',
  orderCount_other: '{{count}} sipariş',
  moveTitle_one: '{{count}} sipariş “{{stage}}” aşamasına geçsin mi?',
  moveTitle_other: '{{count}} sipariş “{{stage}}” aşamasına geçsin mi?',
  moveConfirm: 'İlerlet',
  moved_one: '{{count}} sipariş “{{stage}}” aşamasına geçti',
  moved_other: '{{count}} sipariş “{{stage}}” aşamasına geçti',
  amountDue: 'Kalan {{amount}} hesaplarda borç olarak durur.',
  unmeasured_one: '{{count}} siparişte ölçülmemiş ürün var.',
  unmeasured_other: '{{count}} siparişte ölçülmemiş ürün var.',
  skipped_one: 'Diğer {{count}} sipariş olduğu gibi kalır.',
  skipped_other: 'Diğer {{count}} sipariş olduğu gibi kalır.',
  nothingToMove: 'Bu siparişler tamamlanmış veya teslimden önce ölçülmeleri gerekiyor.',
};
