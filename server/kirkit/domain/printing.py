from enum import StrEnum


class TemplateType(StrEnum):
    LABEL = "label"
    RECEIPT = "receipt"


class TemplateField(StrEnum):
    """A part of a label or receipt that a business can hide."""

    LOGO = "logo"
    BUSINESS_NAME = "businessName"
    BUSINESS_PHONE = "businessPhone"
    BUSINESS_ADDRESS = "businessAddress"
    CUSTOMER_NAME = "customerName"
    CUSTOMER_PHONE = "customerPhone"
    CUSTOMER_ADDRESS = "customerAddress"
    DATES = "dates"
    ITEM_SIZE = "itemSize"
    ITEM_NOTE = "itemNote"
    PAYMENTS = "payments"
    QR_CODE = "qrCode"


# A label always has its QR code, and has room for neither of the other two.
RECEIPT_ONLY_FIELDS = frozenset({TemplateField.BUSINESS_ADDRESS, TemplateField.PAYMENTS, TemplateField.QR_CODE})
