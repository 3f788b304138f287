from collections.abc import Iterable

from kirkit.domain.search import build_search_text
from kirkit.features.common.writes import WriteContext, force_edit
from kirkit.models.customer import Customer


def add_merged_details(context: WriteContext, customer: Customer, phones: Iterable[str | None], notes: str) -> None:
    """Add a duplicate's numbers and notes to `customer`, replacing nothing. A third number goes into the notes."""
    new_lines = notes.splitlines()
    for phone in filter(None, phones):
        if customer.second_phone is None and phone != customer.phone:
            force_edit(context, customer, "second_phone", phone)
        elif phone not in (customer.phone, customer.second_phone):
            new_lines.append(phone)
    lines = customer.notes.splitlines()
    if added_lines := [line for line in new_lines if line not in lines]:
        force_edit(context, customer, "notes", "\n".join(lines + added_lines))
    customer.search_text = build_search_text(customer.name, customer.phone, customer.second_phone)
    customer.version = context.version
