import asyncio
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from kirkit.core.errors import AlreadyExistsError, ErrorCode
from kirkit.domain.money import ZERO
from kirkit.domain.permissions import Actor
from kirkit.domain.search import fold_text
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import WriteContext, open_write, require_writable
from kirkit.features.imports import schemas
from kirkit.features.imports.batches import store_batch
from kirkit.features.imports.columns import list_missing_fields, list_repeated_fields, suggest_fields
from kirkit.features.imports.errors import MAX_QUOTED_LENGTH, ImportFileError, build_row_issue
from kirkit.features.imports.parsing import ParsedCustomer, ParsedFile, parse_table
from kirkit.features.imports.schemas import ImportField, RowCause
from kirkit.features.imports.tables import Table, read_table
from kirkit.features.reports.open_accounts import select_accounts
from kirkit.models.customer import Customer
from kirkit.models.customer_import import CustomerImport

BATCH_SIZE = 500
EXAMPLE_COUNT = 3
PREVIEW_ERROR_COUNT = 20


class KnownCustomer(NamedTuple):
    name: str
    due_amount: Decimal
    refund_due_amount: Decimal


# The stored customers, by either phone number.
KnownCustomers = dict[str, list[KnownCustomer]]


@dataclass(frozen=True)
class ImportPlan:
    new_customers: list[ParsedCustomer]
    skipped_count: int
    errors: list[schemas.RowIssue]
    warnings: list[schemas.RowIssue]


async def load_known_customers(runtime: Runtime, actor: Actor) -> KnownCustomers:
    """Merged customers count too, or repeating an import would bring them and their debts back."""
    accounts = select_accounts(actor.business_id)
    due, refund_due = func.coalesce(accounts.c.due_amount, ZERO), func.coalesce(accounts.c.refund_due_amount, ZERO)
    statement = (
        select(Customer.phone, Customer.second_phone, Customer.name, due, refund_due)
        .outerjoin(accounts, accounts.c.customer_id == Customer.id)
        .where(Customer.business_id == actor.business_id)
    )
    known_customers: KnownCustomers = {}
    async with runtime.database.open_snapshot() as session:
        for phone, second_phone, name, due_amount, refund_due_amount in await session.execute(statement):
            for number in filter(None, (phone, second_phone)):
                known_customers.setdefault(number, []).append(KnownCustomer(name, due_amount, refund_due_amount))
    return known_customers


def is_already_stored(customer: ParsedCustomer, known: KnownCustomer) -> bool:
    return (
        fold_text(known.name) == fold_text(customer.name)
        and customer.balance in (ZERO, known.due_amount)
        and customer.refund_due in (ZERO, known.refund_due_amount)
    )


def build_plan(parsed: ParsedFile, known_customers: KnownCustomers) -> ImportPlan:
    new_customers, warnings = [], []
    for customer in parsed.customers:
        matches = known_customers.get(customer.phone)
        if matches is None:
            new_customers.append(customer)
        elif not any(is_already_stored(customer, known) for known in matches):
            warnings.append(build_row_issue(customer.row_number, RowCause.KNOWN_PHONE, matches[0].name))
    skipped_count = len(parsed.customers) - len(new_customers) + parsed.repeated_count
    return ImportPlan(new_customers, skipped_count, parsed.errors, warnings)


def read_upload(upload: schemas.ImportUpload) -> tuple[Table, list[ImportField]]:
    table = read_table(upload.file.file.read(), upload.sheet_index)
    if upload.fields and len(upload.fields) != len(table.headers):
        message = f"fields has {len(upload.fields)} entries, but the file has {len(table.headers)} columns"
        raise ImportFileError(ErrorCode.IMPORT_COLUMNS_UNCLEAR, message)
    return table, upload.fields or suggest_fields(table.headers)


def describe_column(table: Table, index: int, field: ImportField) -> schemas.ImportColumn:
    cells = (str(cell)[:MAX_QUOTED_LENGTH] for row in table.rows for cell in row.cells[index : index + 1] if cell != "")
    header = table.headers[index][:MAX_QUOTED_LENGTH]
    return schemas.ImportColumn(header=header, examples=list(islice(cells, EXAMPLE_COUNT)), field=field)


def describe_customer(customer: ParsedCustomer) -> schemas.PreviewCustomer:
    address = customer.addresses[0].text if customer.addresses else ""
    return schemas.PreviewCustomer(
        row=customer.row_number, name=customer.name, phone=customer.phone, address=address, balance=customer.balance
    )


def build_preview(upload: schemas.ImportUpload, known_customers: KnownCustomers) -> schemas.ImportPreview:
    table, fields = read_upload(upload)
    missing_fields, repeated_fields = list_missing_fields(fields), list_repeated_fields(fields)
    parsed = ParsedFile() if missing_fields or repeated_fields else parse_table(table, fields)
    plan = build_plan(parsed, known_customers)
    return schemas.ImportPreview(
        sheet_names=table.sheet_names,
        sheet_index=table.sheet_index,
        columns=[describe_column(table, index, field) for index, field in enumerate(fields)],
        missing_fields=missing_fields,
        repeated_fields=repeated_fields,
        customers=[describe_customer(customer) for customer in plan.new_customers[:EXAMPLE_COUNT]],
        new_count=len(plan.new_customers),
        skipped_count=plan.skipped_count,
        error_count=len(plan.errors),
        total_balance=sum((customer.balance for customer in plan.new_customers), ZERO),
        total_refund_due=sum((customer.refund_due for customer in plan.new_customers), ZERO),
        errors=plan.errors[:PREVIEW_ERROR_COUNT],
    )


async def preview_import(runtime: Runtime, actor: Actor, upload: schemas.ImportUpload) -> schemas.ImportPreview:
    return await asyncio.to_thread(build_preview, upload, await load_known_customers(runtime, actor))


def require_clear_fields(headers: Sequence[str], fields: Sequence[ImportField]) -> None:
    problems = [f"no column is {field}" for field in list_missing_fields(fields)]
    problems += [f"several columns are {field}" for field in list_repeated_fields(fields)]
    if problems:
        excerpts = [header[:MAX_QUOTED_LENGTH] for header in headers]
        message = f"Among the headers {excerpts}, {' and '.join(problems)}; rename them or send fields"
        raise ImportFileError(ErrorCode.IMPORT_COLUMNS_UNCLEAR, message)


def validate_upload(upload: schemas.ImportUpload, known_customers: KnownCustomers) -> tuple[ImportPlan, list[str]]:
    """Return the plan and the headers of the ignored columns."""
    table, fields = read_upload(upload)
    require_clear_fields(table.headers, fields)
    columns = [describe_column(table, index, field) for index, field in enumerate(fields)]
    ignored_headers = [column.header for column in columns if column.field is ImportField.IGNORED and column.examples]
    return build_plan(parse_table(table, fields), known_customers), ignored_headers


async def save_progress(context: WriteContext, import_id: UUID, processed_count: int, total_count: int) -> None:
    progress = await context.session.get(CustomerImport, import_id)
    if progress is None:
        progress = CustomerImport(id=import_id, business_id=context.business.id)
        context.session.add(progress)
    elif progress.business_id != context.business.id:
        raise AlreadyExistsError(CustomerImport.__name__, import_id)
    progress.processed_count, progress.total_count = processed_count, total_count


def split_into_batches(customers: Sequence[ParsedCustomer]) -> Iterator[list[ParsedCustomer]]:
    """Customers that share a number share a batch, because a later batch skips a stored number."""
    customers_by_phone = defaultdict(list)
    for customer in customers:
        customers_by_phone[customer.phone].append(customer)
    groups = list(customers_by_phone.values())
    for start in range(0, len(groups), BATCH_SIZE):
        yield [customer for group in groups[start : start + BATCH_SIZE] for customer in group]


async def import_customers(runtime: Runtime, actor: Actor, upload: schemas.ImportUpload) -> schemas.ImportResult:
    """Validate the whole file, then commit it in batches, between which other writes take the lock."""
    async with open_write(runtime, actor) as context:
        require_writable(context)
    plan, ignored_headers = await asyncio.to_thread(validate_upload, upload, await load_known_customers(runtime, actor))
    total_count, processed_count, created_count = len(plan.new_customers), 0, 0
    for batch in split_into_batches(plan.new_customers):
        processed_count += len(batch)
        async with open_write(runtime, actor) as context:
            created_count += await store_batch(context, batch)
            await save_progress(context, upload.id, processed_count, total_count)
    return schemas.ImportResult(
        created_count=created_count,
        skipped_count=plan.skipped_count + total_count - created_count,
        errors=plan.errors,
        warnings=plan.warnings,
        ignored_columns=ignored_headers,
    )
