from decimal import Decimal

from kirkit.domain.languages import Language
from kirkit.domain.pricing import OrderModule, Pricing
from kirkit.models.business import Business
from kirkit.models.price_item import PriceItem

# Each entry holds the English name, the Turkish name, the pricing and the starting price in lira.
DEFAULT_PRICE_LIST = {
    OrderModule.CARPET: [
        ("Machine-made", "Makine halısı", Pricing.PER_M2, 85),
        ("Wool", "Yün halı", Pricing.PER_M2, 135),
        ("Shaggy", "Shaggy", Pricing.PER_M2, 110),
        ("Hand-woven", "El dokuma", Pricing.PER_M2, 200),
        ("Runner", "Yolluk", Pricing.PER_M2, 85),
        ("Kilim", "Kilim", Pricing.PER_M2, 100),
        ("Roller blind", "Stor perde", Pricing.PER_M2, 100),
        ("Quilt", "Yorgan", Pricing.PER_PIECE, 400),
        ("Blanket", "Battaniye", Pricing.PER_PIECE, 300),
    ],
    OrderModule.UPHOLSTERY: [
        ("Sofa set", "Koltuk takımı", Pricing.PER_PIECE, 2000),
        ("Corner sofa", "Köşe takımı", Pricing.PER_PIECE, 1800),
        ("Sofa", "Kanepe", Pricing.PER_PIECE, 750),
        ("Armchair", "Berjer", Pricing.PER_PIECE, 350),
        ("Chair", "Sandalye", Pricing.PER_PIECE, 120),
        ("Mattress", "Yatak", Pricing.PER_PIECE, 900),
    ],
}


def build_default_price_items(business: Business) -> list[PriceItem]:
    entries = [(module, *entry) for module, module_entries in DEFAULT_PRICE_LIST.items() for entry in module_entries]
    return [
        PriceItem(
            business_id=business.id,
            version=business.version,
            module=module,
            kind=turkish_name if business.language is Language.TR else english_name,
            pricing=pricing,
            unit_price=Decimal(unit_price),
            position=position,
        )
        for position, (module, english_name, turkish_name, pricing, unit_price) in enumerate(entries)
    ]
