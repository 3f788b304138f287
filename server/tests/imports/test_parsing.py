import csv
import unicodedata
from decimal import Decimal
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kirkit.features.imports.columns import suggest_fields
from kirkit.features.imports.errors import ImportFileError, RowError
from kirkit.features.imports.parsing import parse_table
from kirkit.features.imports.tables import read_table
from kirkit.features.imports.values import parse_balance, parse_phones
from tests.support.cases import load_cases
from tests.support.imports import build_csv, build_numbered_csv, build_xlsx, read_sample

CLEAN_TEXT = read_sample("clean.csv").decode()
SEEDED = settings(max_examples=60, derandomize=True, deadline=None, database=None)
TURKISH_NAMES = st.lists(
    st.sampled_from(["Şükrü", "IŞIK", "Çağla", "Öğüt", "İpek", "Ali", "Gül"]), min_size=1, max_size=3
)


def parse_file(content):
    table = read_table(content)
    return parse_table(table, suggest_fields(table.headers))


def list_errors(*lines):
    return [(error.row, error.code, error.value) for error in parse_file(build_csv(*lines)).errors]


def build_expanding_xlsx():
    output = BytesIO(read_sample("numeric_cells.xlsx"))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", bytes(61 * 1024**2))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(read_sample("turkish_excel.csv"), id="Windows-1254"),
        pytest.param(read_sample("numeric_cells.xlsx"), id="numeric cells"),
        pytest.param(CLEAN_TEXT.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(CLEAN_TEXT.replace("1250.50", "1.2505E+03").encode(), id="scientific notation"),
        pytest.param(CLEAN_TEXT.encode("utf-16"), id="UTF-16"),
        pytest.param("\r".join(CLEAN_TEXT.splitlines()).encode(), id="carriage returns"),
        pytest.param(unicodedata.normalize("NFD", CLEAN_TEXT).encode(), id="decomposed accents"),
        pytest.param(CLEAN_TEXT.replace(" ", "\xa0 ").encode(), id="extra spaces"),
        pytest.param(f"sep=,\nMüşteriler\nTel:,0216 345 00 00\n\n{CLEAN_TEXT}\n,,,\n".encode(), id="title rows"),
        pytest.param(f"{CLEAN_TEXT}name,phone,address,balance\n".encode(), id="repeated header"),
    ],
)
def test_variant_gives_the_customers_of_the_clean_file(content):
    parsed = parse_file(content)

    assert (parsed.customers, parsed.errors) == (parse_file(read_sample("clean.csv")).customers, [])


@SEEDED
@given(
    st.lists(st.tuples(TURKISH_NAMES.map(" ".join), st.integers(0, 10**9)), min_size=1, max_size=5),
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1254"]),
    st.sampled_from(";,\t"),
    st.sampled_from([{}, str.maketrans(",.", ".,")]),
)
def test_names_and_amounts_survive_every_encoding_and_separator(rows, encoding, delimiter, separator_swap):
    expected = [(name, Decimal(cents) / 100) for name, cents in rows]
    output = StringIO()
    writer = csv.writer(output, delimiter=delimiter)
    writer.writerow(["BORÇ", "Adı Soyadı", "Cep Telefonu"])
    for index, (name, amount) in enumerate(expected):
        writer.writerow([f"{amount:,.2f}".translate(separator_swap), name, 5320000001 + index])

    customers = parse_file(output.getvalue().encode(encoding)).customers

    assert [(customer.name, customer.balance) for customer in customers] == expected


@pytest.mark.parametrize("case", [case for case in load_cases("typed_amounts") if case["input"]], ids=str)
def test_amount_is_read_as_the_app_reads_a_typed_one(case):
    try:
        amount = str(parse_balance(case["input"], set()))
    except RowError:
        amount = None

    assert amount == case["expected"]


@pytest.mark.parametrize(
    "cell",
    [
        "5320000001.0",
        "905320000001",
        "'05320000001",
        '="05320000001"',
        "5,320,000,001",
        "5,320000001E+09",
        "(532) 000-0001",
    ],
)
def test_phone_is_read_as_spreadsheets_spell_it(cell):
    assert parse_phones(cell) == ["+905320000001"]


def test_short_utf8_file_with_a_lira_sign_is_not_read_as_windows_1254():
    [customer] = parse_file(build_csv("ad;tel;borc", "Gül;5320000001;₺35")).customers

    assert (customer.name, str(customer.balance)) == ("Gül", "35.00")


def test_two_numbers_in_one_cell_are_both_kept():
    assert parse_phones("0532 000 00 01 / 0216 345 00 00") == ["+905320000001", "+902163450000"]


@pytest.mark.parametrize(
    ("line", "cause", "value"),
    [
        (";5320000002;", "missingName", "+905320000002"),
        ("Toplam;;35", "missingPhone", "Toplam"),
        ("Ali;345 00 00;", "invalidPhone", "345 00 00"),
        ("Ali;5,32E+09;", "shortenedPhone", "5,32E+09"),
        ("Ali;5320000002;n/a", "invalidBalance", "n/a"),
        ("Ali;5320000002;$40", "invalidBalance", "$40"),
        ("Ali;5320000002;(40,00)", "negativeBalance", "(40,00)"),
        ("Ali;5320000002;1.250", "ambiguousBalance", "1.250"),
        ("Ali;5320000002;1;250", "extraCells", "250"),
        ("Ali;5320000001;", "repeatedPhone", "2"),
        ("Ayşe;5320000001;40", "repeatedPhone", "2"),
        (f"{'a' * 121};5320000002;", "textTooLong", "a" * 60),
    ],
)
def test_refused_row_has_its_number_and_cause(line, cause, value):
    assert list_errors("Ad;Tel;Borç", "Ayşe;5320000001;35.50", "", line) == [(4, cause, value)]


def test_split_names_and_addresses_are_joined():
    [customer] = parse_file(
        build_csv("Soyadı;Adı;GSM;Adres;İlçe", "Işık;Şükrü;5320000001;Moda Cd. 14;Kadıköy")
    ).customers

    assert (customer.name, customer.addresses[0].text) == ("Şükrü Işık", "Moda Cd. 14, Kadıköy")


def test_sheet_with_the_customer_headers_is_chosen():
    content = build_xlsx(Kapak=[["2026"]], Liste=[["Ad", "Tel"], ["Ali", 5320000001]])

    assert read_table(content).sheet_index == 1


@pytest.mark.parametrize(
    ("build_content", "code"),
    [
        (lambda: b"", "import_empty"),
        (lambda: b"name,phone\n,\n", "import_empty"),
        (lambda: b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n", "import_unsupported"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512), "import_unsupported"),
        (lambda: read_sample("numeric_cells.xlsx")[:2000], "import_unsupported"),
        (lambda: b'name,phone\n"Ali,5320000001\nVeli,5320000002\n', "import_malformed"),
        (build_expanding_xlsx, "import_too_large"),
        (lambda: build_numbered_csv(50_001), "import_too_many_rows"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_content, code):
    with pytest.raises(ImportFileError) as refusal:
        read_table(build_content())

    assert refusal.value.code == code
