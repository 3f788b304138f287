"""Invented prices, and the example IBAN of the Turkish standard."""

from typing import Any

SAMPLE_BILLING_SETTINGS: dict[str, Any] = {
    "bank_account_holder": "Kirkit Örnek Yazılım Ltd.",
    "bank_iban": "TR33 0006 1005 1978 6457 8413 26",
    "packages": [
        {"kind": "plan", "quantity": 1, "price": "750"},
        {"kind": "plan", "quantity": 12, "price": "7500"},
        {"kind": "storage", "quantity": 10, "price": "400"},
        {"kind": "sms", "quantity": 1000, "price": "350"},
    ],
}
