from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from kirkit.core.schemas import Amount
from kirkit.domain.pricing import calculate_line_total
from kirkit.features.orders.schemas import NewItem
from tests.support.cases import load_cases
from tests.support.orders import build_item

CASES = load_cases("line_totals")
AMOUNT = TypeAdapter(Amount)


def format_kurus(kurus):
    return f"{kurus // 100}.{kurus % 100:02}"


@pytest.mark.parametrize("case", [case for case in CASES if case["expected"] is not None], ids=str)
def test_line_total_matches_the_shared_case(case):
    assert str(calculate_line_total(NewItem.model_validate(build_item(**case)))) == case["expected"]


@pytest.mark.parametrize("case", [case for case in CASES if case["expected"] is None], ids=str)
def test_item_outside_the_limits_is_refused_by_field_name(case):
    with pytest.raises(ValidationError, match=r"widthCm|lengthCm|pieces|unitPrice"):
        NewItem.model_validate(build_item(**case))


@given(st.integers(10, 2000), st.integers(10, 2000), st.integers(0, 9_999_999))
def test_line_total_equals_integer_arithmetic_rounded_half_up(width_cm, length_cm, price_kurus):
    item = NewItem.model_validate(build_item(widthCm=width_cm, lengthCm=length_cm, unitPrice=format_kurus(price_kurus)))

    assert str(calculate_line_total(item)) == format_kurus((width_cm * length_cm * price_kurus + 5000) // 10_000)


@given(st.integers(1, 999_999_999_999))
def test_amount_survives_parsing_and_serialising(kurus):
    assert AMOUNT.dump_python(AMOUNT.validate_python(format_kurus(kurus)), mode="json") == format_kurus(kurus)


@pytest.mark.parametrize(("value", "expected"), [(100, "100.00"), (168.15, "168.15"), ("12.5", "12.50")])
def test_json_number_and_short_decimal_are_exact_amounts(value, expected):
    assert AMOUNT.validate_python(value) == Decimal(expected)


@pytest.mark.parametrize("value", ["0", "-1", "0.001", "1e9", "NaN", "12,50", "", "١٢", 10**30, True, None, [1]])
def test_malformed_amount_is_refused(value):
    with pytest.raises(ValidationError):
        AMOUNT.validate_python(value)
