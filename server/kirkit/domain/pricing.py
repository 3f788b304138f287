from decimal import Decimal
from enum import StrEnum
from typing import Protocol

from kirkit.domain.money import ZERO, round_money

MIN_SIZE_CM = 10
MAX_SIZE_CM = 2000
MAX_PIECES = 99
MAX_ITEMS_PER_ORDER = 200


class OrderModule(StrEnum):
    CARPET = "carpet"
    UPHOLSTERY = "upholstery"


class Pricing(StrEnum):
    PER_M2 = "perM2"
    PER_PIECE = "perPiece"


class ItemStatus(StrEnum):
    RECEIVED = "received"
    READY = "ready"
    LOADED = "loaded"
    DELIVERED = "delivered"
    NOT_COLLECTED = "notCollected"


class PricedItem(Protocol):
    @property
    def pricing(self) -> Pricing: ...
    @property
    def unit_price(self) -> Decimal: ...
    @property
    def width_cm(self) -> int | None: ...
    @property
    def length_cm(self) -> int | None: ...
    @property
    def pieces(self) -> int | None: ...
    @property
    def status(self) -> ItemStatus: ...


def get_quantity(item: PricedItem) -> Decimal | None:
    """Return the billed square metres or pieces, or None if the item still needs measuring."""
    if item.status is ItemStatus.NOT_COLLECTED:
        return ZERO
    if item.pricing is Pricing.PER_PIECE:
        return None if item.pieces is None else Decimal(item.pieces)
    if item.width_cm is None or item.length_cm is None:
        return None
    return Decimal(item.width_cm * item.length_cm) / 10_000


def calculate_line_total(item: PricedItem) -> Decimal:
    return round_money((get_quantity(item) or ZERO) * item.unit_price)


def calculate_order_total(subtotal: Decimal, discount_total: Decimal) -> Decimal:
    return max(subtotal - discount_total, ZERO)


def calculate_discount_limit(subtotal: Decimal, limit_percent: int) -> Decimal:
    return round_money(subtotal * limit_percent / 100)
