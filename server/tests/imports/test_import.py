import csv
from datetime import date, datetime
from io import BytesIO, StringIO

import pytest
from openpyxl import Workbook, load_workbook

from fieldteller.audit.models import AuditEvent
from fieldteller.customers.models import Account, Customer
from fieldteller.imports import tables
from fieldteller.imports.service import import_customers, preview_import
from fieldteller.imports.templates import create_csv_template, create_xlsx_template
from fieldteller.ledger.verification import verify_ledger

FIRST_ROW = {
    "Full name": "Zoë N'Diaye",
    "Phone": "+254 700 000 123",
    "ID type": "Passport",
    "ID number": "P1234567",
    "Date of birth": "1985-03-04",
    "Address": "12 Station Road, Flat 3",
    "E-mail": "",
    "Branch": "Market Street",
    "Account number": "0010004829",
    "Product": "Savings",
    "Opening balance": "1500.50",
    "Status": "",
}
SECOND_ROW = {**FIRST_ROW, "Full name": "Hassan Ali", "ID number": "K7654321", "Account number": "0010004830"}


@pytest.fixture
def database(factory):
    factory.update_record(factory.default_branch, name="Market Street")
    return factory.database


def create_csv(*rows, delimiter=","):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows([rows[0].keys(), *(row.values() for row in rows)])
    return output.getvalue().encode()


def create_xlsx(*rows, number_formats=None):
    workbook = Workbook()
    for values in (rows[0].keys(), *(row.values() for row in rows)):
        workbook.active.append(list(values))
    for coordinate, number_format in (number_formats or {}).items():
        workbook.active[coordinate].number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_first_row(database, content):
    report = preview_import(database, content)
    assert report.problems == []
    row = report.sample_rows[0]
    return row.customer, row.account_number, row.opening_balance_minor, row.branch_name


def list_problem_cells(report):
    return [(problem.row_number, problem.column) for problem in report.problems]


def test_imported_customer_is_searchable_with_account(database, device):
    import_customers(database, create_csv(FIRST_ROW), None)

    [customer] = device.get("/customers", q="zoe").json()["items"]

    assert customer["accounts"][0]["accountNumber"] == "0010004829"


def test_opening_balance_is_posted(database, device):
    import_customers(database, create_csv(FIRST_ROW), None)

    [customer] = device.get("/customers", q="zoe").json()["items"]

    assert list(device.get(f"/customers/{customer['id']}").json()["details"]["balancesMinor"].values()) == [
        1500_50
    ]


def test_ledger_is_consistent_after_import(database):
    import_customers(database, create_csv(FIRST_ROW, {**SECOND_ROW, "Opening balance": "0"}), None)

    with database.read() as db:
        assert verify_ledger(db) == []


def test_two_rows_of_one_customer_make_two_accounts(database, factory):
    import_customers(database, create_csv(FIRST_ROW, {**FIRST_ROW, "Account number": "555000"}), None)

    assert (factory.count_rows(Customer), factory.count_rows(Account)) == (1, 2)


def test_new_account_is_added_to_stored_customer(database, factory):
    import_customers(database, create_csv(FIRST_ROW), None)

    import_customers(database, create_csv({**FIRST_ROW, "Account number": "555000"}), None)

    assert (factory.count_rows(Customer), factory.count_rows(Account)) == (1, 2)


def test_second_run_changes_nothing(database, factory):
    import_customers(database, create_csv(FIRST_ROW, SECOND_ROW), None)

    report = import_customers(database, create_csv(FIRST_ROW, SECOND_ROW), None)

    assert (report.problems, report.unchanged_account_count, factory.count_rows(AuditEvent)) == ([], 2, 1)


def test_preview_stores_nothing(database, factory):
    report = preview_import(database, create_csv(FIRST_ROW))

    assert (report.new_customer_count, factory.count_rows(Customer)) == (1, 0)


def test_one_invalid_row_aborts_the_import(database, factory):
    import_customers(database, create_csv(FIRST_ROW, {**SECOND_ROW, "Phone": "12"}), None)

    assert factory.count_rows(Customer) == 0


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("Account number", "1.00048E+09"),
        ("Account number", FIRST_ROW["Account number"]),
        ("Branch", "Nowhere"),
        ("Date of birth", "03/04/1985"),
        ("Date of birth", "27/03/85"),
        ("Date of birth", "March 1985"),
        ("Date of birth", "1985-02-30"),
        ("Date of birth", "2025-01-01"),
        ("E-mail", "not an address"),
        ("Opening balance", ""),
        ("Opening balance", "-5.00"),
        ("Opening balance", "5.005"),
        ("Product", "Loan"),
    ],
)
def test_problem_names_row_and_column(database, column, value):
    report = preview_import(database, create_csv(FIRST_ROW, {**SECOND_ROW, column: value}))

    assert list_problem_cells(report) == [(3, column)]


def test_ambiguous_amount_is_refused(database):
    report = preview_import(database, create_csv({**FIRST_ROW, "Opening balance": "1,500"}))

    assert "could be a whole number or have decimals" in report.problems[0].message


def test_rows_of_one_customer_must_agree(database):
    report = preview_import(database, create_csv(FIRST_ROW, {**SECOND_ROW, "ID number": "p123 4567"}))

    assert list_problem_cells(report) == [(3, "Full name")]


@pytest.mark.parametrize(
    ("changes", "column"),
    [({"Opening balance": "9.00"}, "Opening balance"), ({"ID number": "X99999"}, "Account number")],
)
def test_row_that_contradicts_stored_account_is_refused(database, changes, column):
    import_customers(database, create_csv(FIRST_ROW), None)

    assert list_problem_cells(preview_import(database, create_csv({**FIRST_ROW, **changes}))) == [(2, column)]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xef\xbb\xbf" + create_csv(FIRST_ROW), id="byte-order mark"),
        pytest.param(
            b"Customers, March\r\n\r\n" + create_csv(FIRST_ROW) + b",,,\r\n", id="title and blank rows"
        ),
        pytest.param(
            create_csv({name.upper(): value for name, value in FIRST_ROW.items()}), id="header case"
        ),
        pytest.param(create_csv(dict(reversed(FIRST_ROW.items()))), id="column order"),
        pytest.param(
            create_csv({**FIRST_ROW, "Opening balance": "1.500,50"}, delimiter=";"), id="decimal comma"
        ),
        pytest.param(create_csv({**FIRST_ROW, "Date of birth": "4 March 1985"}), id="month name"),
        pytest.param(
            create_csv(
                {**FIRST_ROW, "Date of birth": "04/03/1985"}, {**SECOND_ROW, "Date of birth": "27/03/1985"}
            ),
            id="day first, proved by another row",
        ),
        pytest.param(
            create_xlsx(
                {
                    **FIRST_ROW,
                    "Date of birth": date(1985, 3, 4),
                    "Opening balance": 1500.5,
                    "Account number": 10004829,
                },
                number_formats={"I2": "0000000000"},
            ),
            id="typed workbook cells",
        ),
    ],
)
def test_variant_equals_clean_file(database, content):
    assert read_first_row(database, content) == read_first_row(database, create_csv(FIRST_ROW))


def test_partly_converted_date_column_is_refused(database):
    content = create_xlsx(
        {**FIRST_ROW, "Date of birth": datetime.fromisoformat("1985-04-03")},
        {**SECOND_ROW, "Date of birth": "27/03/1985"},
    )

    assert "swapped days and months" in preview_import(database, content).problems[0].message


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"", "No header row"),
        (create_csv(FIRST_ROW).decode().encode("cp1252"), "CSV UTF-8"),
        (create_csv({**FIRST_ROW, "Balance": "1"}), "More than one column means: Opening balance"),
        (create_csv(FIRST_ROW).replace(b"Phone", b"Fax"), "missing: Phone"),
        (create_csv(FIRST_ROW).replace(b"1500.50,", b"1,500,50,"), "more cells than the header"),
        (create_csv_template(), "no rows below its header"),
    ],
    ids=["empty", "encoding", "repeated column", "missing column", "unquoted comma", "empty template"],
)
def test_unreadable_file_names_cause(database, content, expected_text):
    assert expected_text in preview_import(database, content).problems[0].message


def test_file_past_row_limit_is_refused(database, monkeypatch):
    monkeypatch.setattr(tables, "MAX_ROW_COUNT", 1)

    assert (
        "more than 1 rows" in preview_import(database, create_csv(FIRST_ROW, SECOND_ROW)).problems[0].message
    )


def test_filled_xlsx_template_imports(database):
    workbook = load_workbook(BytesIO(create_xlsx_template()))
    workbook.active.append(list(FIRST_ROW.values()))
    output = BytesIO()
    workbook.save(output)

    assert import_customers(database, output.getvalue(), None).new_account_count == 1


def test_import_is_refused_when_minor_units_change_while_the_file_is_checked(database, factory):
    def change_minor_units(stage, _done_count, _total_count):
        if stage == "Checking":
            factory.update_bank(minor_units=0)

    report = import_customers(database, create_csv(FIRST_ROW), None, change_minor_units)

    assert (list_problem_cells(report), factory.count_rows(Account)) == ([(None, None)], 0)


def test_workbook_with_corrupt_compressed_data_is_reported(database):
    content = bytearray(create_xlsx(FIRST_ROW))
    sheet_name = b"xl/worksheets/sheet1.xml"
    content[content.index(sheet_name) + len(sheet_name)] = 0xFF

    assert "The file is damaged" in preview_import(database, bytes(content)).problems[0].message
