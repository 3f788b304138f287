"""The words of the exported spreadsheets. An enum's value is its key."""

from kirkit.domain.languages import Language

Texts = dict[str | None, str]

# Each value holds the English and the Turkish text.
TEXTS = {
    "advance": ("Cash advance", "Nakit avans"),
    "amount": ("Amount", "Tutar"),
    "area": ("m² cleaned", "Yıkanan m²"),
    "balance": ("Balance", "Bakiye"),
    "billed": ("Billed", "Sipariş tutarı"),
    "breakdown": ("Over time", "Zamana göre"),
    "card": ("Card", "Kart"),
    "carpet": ("Carpet", "Halı"),
    "cash": ("Cash", "Nakit"),
    "category": ("Category", "Kategori"),
    "collected": ("Collected", "Tahsilat"),
    "collection": ("Collection", "Tahsilat"),
    "correction": ("Correction", "Düzeltme"),
    "customer": ("Customer", "Müşteri"),
    "date": ("Date", "Tarih"),
    "delivered": ("Delivered", "Teslim edilen"),
    "deposit": ("Bank deposit", "Bankaya yatırılan"),
    "difference": ("Difference", "Kasa farkı"),
    "discounts": ("Discounts", "İndirimler"),
    "endDate": ("Last day", "Son gün"),
    "expected": ("Expected", "Beklenen"),
    "expense": ("Expense", "Gider"),
    "expenses": ("Expenses", "Giderler"),
    "fuel": ("Fuel", "Yakıt"),
    "handover": ("Handover", "Nakit teslimi"),
    "hour": ("Hour", "Saat"),
    "inProgress": ("In progress", "İşlemde"),
    "kind": ("Type", "Tür"),
    "ledger": ("Ledger", "Kasa defteri"),
    "meals": ("Meals", "Yemek"),
    "method": ("Method", "Ödeme yöntemi"),
    "module": ("Module", "Modül"),
    "note": ("Note", "Not"),
    "openAccounts": ("Open accounts", "Açık hesaplar"),
    "opening": ("Opening cash", "Açılış nakdi"),
    "openingBalance": ("Brought forward", "Devir"),
    "order": ("Order", "Sipariş"),
    "other": ("Other", "Diğer"),
    "outstanding": ("Outstanding", "Alacak"),
    "owedSince": ("Owed since", "Borç başlangıcı"),
    "period": ("This period", "Bu dönem"),
    "person": ("Person", "Kişi"),
    "phone": ("Phone", "Telefon"),
    "previousPeriod": ("Previous period", "Önceki dönem"),
    "refund": ("Refund", "İade"),
    "refundDue": ("Refund due", "İade edilecek"),
    "rejectedPayment": ("Rejected payment", "Reddedilen ödeme"),
    "rent": ("Rent", "Kira"),
    "reversal": ("Reversal", "Ödeme iptali"),
    "startDate": ("First day", "İlk gün"),
    "summary": ("Summary", "Özet"),
    "supplies": ("Supplies", "Malzeme"),
    "transfer": ("Transfer", "Havale"),
    "upholstery": ("Upholstery", "Koltuk"),
    "utilities": ("Utilities", "Faturalar"),
    "vehicle": ("Vehicle", "Araç"),
    "wages": ("Wages", "Maaş"),
    "withdrawal": ("Bank withdrawal", "Bankadan çekilen"),
}


def get_texts(language: Language, translations: dict[str, tuple[str, str]] = TEXTS) -> Texts:
    """None maps to an empty text, for a column without a value."""
    index = 1 if language is Language.TR else 0
    return {None: "", **{key: pair[index] for key, pair in translations.items()}}
