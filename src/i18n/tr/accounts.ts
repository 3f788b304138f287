import type * as english from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english.accounts> = {
  sections: { revenue: 'Ciro', debts: 'Açık hesaplar', cash: 'Kasa' },
  export: 'Excel’e aktar',
};

export const collection: Translation<typeof english.collection> = {
  aboveLimit: '{{amount}}, %{{percent}} olan sınırınızın üzerinde',
  alreadyTaken: '{{amount}} zaten alındı',
  awaitsAccounting: 'Muhasebenin kararını bekliyor. Yeniden tahsil etmeyin.',
  change: 'Para üstü',
  discounted: 'İndirim kaydedildi',
  discountRest: 'Kalanı indirimle kapat',
  giveDiscount: 'İndirimi kaydet',
  nothingStaysDue: '{{amount}} · borç kalmaz',
  oldestFirst: 'Önce en eski sipariş',
  staysDue: 'Kapatılmazsa {{amount}} borç kalır',
  tendered: 'Alınan nakit',
  tenderedTooLow: 'Ödeme tutarından az',
};

export const cardCharge: Translation<typeof english.cardCharge> = {
  approvalCode: 'Onay kodu',
  approvalCodeHint: 'POS fişinin üzerinde yazar',
  approved: 'Kart ödemesini kaydet',
  charge: 'Karttan {{amount}} çek',
  instruction: 'Bu tutarı POS cihazından çekin, ardından onay kodunu girin.',
  interruptedInstruction: 'Kirkit işlemin sonucunu alamadı. POS cihazının son fişine bakın.',
  interruptedTitle: 'Karttan çekim yapıldı mı?',
  needsConnection: 'Kartla ödeme için internet gerekir. Nakit ve havale çevrimdışı da kaydedilir.',
  notCharged: 'Çekim yapılmadı',
  notChargedMessage: 'Ödeme kaydedilmeyecek. POS cihazı fiş verdiyse geri dönüp onay kodunu girin.',
  notChargedTitle: 'Karttan çekim yapılmadı mı?',
  refused: 'Karttan çekim yapılmadı, hiçbir şey kaydedilmedi.',
  title: 'Kartla ödeme',
  unconfirmed: '{{amount}} tutarındaki kart ödemesi onay bekliyor',
};

export const reversal: Translation<typeof english.reversal> = {
  title: 'İptal veya iade',
  kind: 'Ne oldu?',
  kinds: { reversal: 'Yanlış girildi', refund: 'Para iade edildi' },
  hints: {
    reversal: 'Kaydı giren kişinin hesabından düşer, siparişe yeniden borç yazılır.',
    refund: 'Ofisten ödenir. Yeniden borç görünmemesi için ardından indirim yapın.',
  },
  refundDueHints: {
    reversal: 'Para hiç alınmadıysa seçin; müşteriye ödeme yapılmaz.',
    refund: 'Ofisten ödenir.',
  },
  due: 'Müşteriye {{amount}} iade edilecek',
  refund: 'İade et',
  reason: 'Neden',
  reasons: { cancelled: 'Sipariş iptal edildi', openingBalance: 'Önceki bakiye', overpaid: 'Fazla ödeme' },
  saved: { reversal: 'Ödeme iptal edildi', refund: 'İade kaydedildi' },
  save: { reversal: 'Ödemeyi iptal et', refund: 'İadeyi kaydet' },
};

export const revenue: Translation<typeof english.revenue> = {
  periods: { day: 'Gün', week: 'Hafta', month: 'Ay' },
  period: 'Dönem',
  previous: 'Önceki dönem',
  next: 'Sonraki dönem',
  figures: {
    collected: 'Tahsilat',
    billed: 'Sipariş tutarı',
    discounts: 'İndirimler',
    expenses: 'Giderler',
    area: 'Yıkanan',
  },
  outstanding: 'Alacak',
  percent: '%{{percent}}',
  changeSoFar: {
    day: 'Dün bu saate göre {{percent}}',
    week: 'Geçen hafta bugüne göre {{percent}}',
    month: 'Geçen ay bugüne göre {{percent}}',
  },
  change: {
    day: 'Önceki güne göre {{percent}}',
    week: 'Önceki haftaya göre {{percent}}',
    month: 'Önceki aya göre {{percent}}',
  },
  chart: 'Zamana göre tahsilat',
  byMethod: 'Ödeme yöntemine göre tahsilat',
  byModule: 'Hizmete göre tahsilat',
  comparison: 'Önceki dönemle karşılaştırma',
  before: 'Önceki: {{value}}',
  billedAmount: 'Sipariş tutarı {{amount}}',
  total: 'Toplam',
  emptyTitle: 'Bu dönemde kayıt yok',
  emptyMessage: 'Geri dönüp başka bir dönem seçin.',
};

export const debts: Translation<typeof english.debts> = {
  kinds: { all: 'Tümü', delivered: 'Teslim edilen', inProgress: 'İşlemde', refundDue: 'İade edilecek' },
  totals: {
    all: 'Toplam alacak',
    delivered: 'Teslim edilen siparişlerden alacak',
    inProgress: 'İşlemdeki siparişlerden alacak',
    refundDue: 'Müşterilere iade edilecek',
  },
  collect: 'Tahsil et',
  ageToday: 'Bugün',
  age_one: '{{count}} gün',
  age_other: '{{count}} gün',
  sms: 'SMS',
  contact: '{{action}}: {{name}}',
  reminder: 'Merhaba {{name}}, {{business}} hesabınızda {{amount}} bakiye bulunuyor. Teşekkür ederiz.',
  emptyTitle: 'Burada açık hesap yok',
  emptyMessage: 'Bakiyesi açık olan müşteriler burada görünür.',
};

export const cash: Translation<typeof english.cash> = {
  office: 'Ofis kasası',
  withDrivers: 'Şoförlerdeki nakit',
  totalWithDrivers: 'Şoförlerdekiyle birlikte {{amount}}',
  since: 'Son teslim: {{time}}',
  noHandover: 'Henüz teslim yok',
  handOver: 'Teslim al',
  ledger: 'Kasa defteri',
  opening: 'Devir',
  closing: 'Kapanış bakiyesi',
  dates: 'Tarihler',
  startDate: 'İlk gün',
  endDate: 'Son gün',
  presets: { day: 'Bugün', week: 'Bu hafta', month: 'Bu ay' },
  allMethods: 'Tüm yöntemler',
  person: 'Kişi',
  everyone: 'Herkes',
  emptyTitle: 'Hareket yok',
  emptyMessage: 'Başka tarihler seçin ya da açılış nakdi veya gider ekleyin.',
  addEntry: 'Hareket ekle',
  addExpense: 'Gider ekle',
  category: 'Kategori',
  recipient: 'Verilen kişi',
  noRecipients: 'Önce Ayarlar’dan bir şoför davet edin.',
  movementHints: {
    expense: 'Yakıt, malzeme, kira ve benzeri',
    opening: 'Başladığınızda ofis kasasında olan nakit',
    advance: 'Ofisten şoföre',
    deposit: 'Ofisten bankaya',
    withdrawal: 'Bankadan ofise',
  },
  correction: '{{kind}}, ters kayıt',
  reverseEntry: 'Hareketi geri al',
  reverseHint: 'Hareket defterde kalır, karşısına ters kayıt eklenir.',
  myCash: 'Kasam',
  held: 'Üzerinizdeki nakit',
  owedToYou: 'Ofisten alacağınız',
  recent: 'Son hareketler',
  ownEmptyTitle: 'Henüz tahsilat yok',
  ownEmptyMessage: 'Aldığınız ödemeler ve giderleriniz burada görünür.',
};

export const handover: Translation<typeof english.handover> = {
  title: 'Nakit teslimi',
  counted: 'Sayılan',
  expected: 'Beklenen {{amount}}',
  officeOwes: 'Ofisin bu kişiye {{amount}} borcu var. Ödediğinizde nakit avans olarak kaydedin.',
  exact: 'Sayım tutuyor',
  short: '{{amount}} eksik',
  over: '{{amount}} fazla',
  writeOff: 'Kasa farkı olarak kapat',
  carriedOver: 'Fark, {{name}} adlı kişinin hesabında kalır',
  writtenOff: '{{name}} adlı kişinin hesabı sıfırlanır',
  confirm: 'Teslimi onayla',
  recorded: 'Teslim kaydedildi',
};

export const ledgerKinds: Translation<typeof english.ledgerKinds> = {
  collection: 'Tahsilat',
  reversal: 'Ödeme iptali',
  refund: 'İade',
  rejectedPayment: 'Reddedilen ödeme',
  expense: 'Gider',
  handover: 'Nakit teslimi',
  difference: 'Kasa farkı',
  opening: 'Açılış nakdi',
  advance: 'Nakit avans',
  deposit: 'Bankaya yatırılan',
  withdrawal: 'Bankadan çekilen',
};

export const expenseCategories: Translation<typeof english.expenseCategories> = {
  fuel: 'Yakıt',
  vehicle: 'Araç',
  supplies: 'Malzeme',
  meals: 'Yemek',
  wages: 'Maaş',
  rent: 'Kira',
  utilities: 'Faturalar',
  other: 'Diğer',
};

export const rejectedPayments: Translation<typeof english.rejectedPayments> = {
  title: 'Reddedilen ödemeler',
  notice_one: 'Reddedilen {{count}} ödeme karar bekliyor',
  notice_other: 'Reddedilen {{count}} ödeme karar bekliyor',
  review: 'İncele',
  explanation:
    'Bu para alındı ama siparişine işlenemedi. Siz karar verene kadar alan kişinin hesabında sayılır.',
  resolve: 'Karar ver',
  resolutions: {
    applied: 'Bir siparişe işle',
    returnedByCollector: 'Alan kişi iade etti',
    returnedByOffice: 'Ofis iade etti',
    voided: 'Geçersiz say: para alınmadı',
  },
  resolutionHints: {
    applied: 'O siparişin ödemesi sayılır',
    returnedByCollector: 'O kişinin üzerindeki nakitten düşer',
    returnedByOffice: 'Ofisin hesabından düşer',
    voided: 'İki kez ya da yanlışlıkla girilmiş',
  },
  orderMissing: 'Siparişi sunucuya ulaşmadı. Ulaşırsa ödeme kendiliğinden işlenir.',
  confirmApplyMessage: '{{amount}} tutarındaki ödeme bu siparişe işlenecek.',
  confirmMessage: '{{amount}} tutarındaki ödeme kapatılacak. Bu karar sonradan değiştirilemez.',
  confirm: 'Onayla',
  search: 'Ad, telefon veya sipariş no',
  noOrders:
    'Borcu en az {{amount}} olan sipariş bulunamadı. Bir kısmı sizde kalacaksa “Ofis iade etti”yi seçin, kalan kısmı siparişe yeni ödeme olarak girin.',
  emptyTitle: 'Bekleyen ödeme yok',
  emptyMessage: 'Sunucunun işleyemediği ödemeler burada görünür.',
};
