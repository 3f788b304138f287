"""Operator commands: python -m kirkit.cli --help."""

import json

from fastapi import FastAPI
from pydantic import create_model
from pydantic.json_schema import models_json_schema

from kirkit.core.errors import ApiError
from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Permission
from kirkit.features.auth import schemas as auth
from kirkit.features.business import schemas as business
from kirkit.features.customers import schemas as customers
from kirkit.features.orders import records
from kirkit.features.orders import schemas as orders
from kirkit.features.payments import schemas as payments
from kirkit.features.price_list import schemas as prices
from kirkit.features.sync import schemas as sync


class ChangePage(Schema):
    business: business.Business
    users: list[auth.User]
    price_items: list[prices.PriceItem]
    customers: list[customers.Customer]
    orders: list[records.Order]
    removed_order_ids: list[str]
    removed_customer_ids: list[str]
    is_reset: bool
    cursor: str
    has_more: bool


PAYLOADS = {
    "customer.create": customers.CustomerCreate,
    "customer.update": customers.CustomerUpdate,
    "address.create": customers.AddressCreate,
    "address.update": customers.AddressUpdate,
    "order.create": orders.OrderCreate,
    "order.update": orders.OrderUpdate,
    "order.change_stage": orders.StageChange,
    "item.create": orders.ItemCreate,
    "item.update": orders.ItemUpdate,
    "item.remove": orders.ItemRemove,
    "payment.create": payments.PaymentCreate,
    "discount.create": payments.DiscountCreate,
}
MODELS = [
    create_model("MutationPayloads", **PAYLOADS),
    ChangePage,
    ApiError,
    auth.RegisterRequest,
    auth.SignInRequest,
    auth.RefreshRequest,
    auth.AuthTokens,
    business.BusinessUpdate,
    prices.PriceItemPage,
    prices.PriceItemCreate,
    prices.PriceItemUpdate,
    customers.CustomerPage,
    records.OrderPage,
    sync.SyncRequest,
    sync.SyncResponse,
]  # type: ignore[call-overload]
_, definitions = models_json_schema(
    [(model, "validation") for model in MODELS], ref_template="#/components/schemas/{model}"
)
definitions["$defs"]["Permission"] = {"type": "string", "enum": list(Permission)}
print(json.dumps({**FastAPI(title="Kirkit").openapi(), "components": {"schemas": definitions["$defs"]}}, indent=2))
