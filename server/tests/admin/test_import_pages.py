import re

import pytest
import time_machine

from fieldteller.clock import get_utc_now
from fieldteller.customers.models import Account
from fieldteller.imports.models import PendingImport
from fieldteller.imports.pending import PENDING_IMPORT_LIFETIME
from fieldteller.jobs import delete_expired_records
from tests.support.back_office import Browser, add_administrator, get_field_errors, get_text

ROW = "Joy Auma,+254711204518,Passport,K4471902,1986-04-17,4 Mill Lane,,Old Town,2000418826,Savings,1200.50,"


@pytest.fixture(autouse=True)
def _name_branch(factory):
    factory.update_record(factory.default_branch, name="Old Town")


def upload_file(browser, content):
    return browser.post("/import", files={"spreadsheet": ("customers.csv", content)})


def upload_row(browser, row=ROW):
    return upload_file(browser, browser.get("/import/template.csv").content + row.encode())


def get_confirm_path(response):
    return re.search(r"/import/[\w-]+/confirm", response.text).group()


def test_preview_shows_the_totals(browser):
    assert "Opening balances USD 1,200.50" in get_text(upload_row(browser))


def test_preview_stores_no_account(browser, factory):
    upload_row(browser).raise_for_status()

    assert factory.count_rows(Account) == 0


def test_confirmation_imports_the_previewed_file(browser, factory):
    browser.post(get_confirm_path(upload_row(browser)))

    assert factory.count_rows(Account, Account.account_number == "2000418826") == 1


def test_confirmation_deletes_the_stored_file(browser, factory):
    browser.post(get_confirm_path(upload_row(browser)))

    assert factory.count_rows(PendingImport) == 0


def test_problem_is_listed_with_its_row_and_column(browser):
    assert "Problem 2 Phone" in get_text(upload_row(browser, ROW.replace("+254711204518", "12")))


def test_second_upload_finds_nothing_new(browser):
    browser.post(get_confirm_path(upload_row(browser)))

    assert "Nothing new to import" in get_text(upload_row(browser))


def test_confirmation_checks_the_file_again(browser, factory):
    path = get_confirm_path(upload_row(browser))
    factory.update_record(factory.default_branch, name="New Town")

    assert "Nothing was imported" in get_text(browser.post(path))


def test_another_administrator_cannot_confirm(browser, client, factory):
    other_browser = Browser(client.app, add_administrator(factory))

    assert "That preview has expired" in get_text(other_browser.post(get_confirm_path(upload_row(browser))))


def test_unconfirmed_file_is_deleted_after_its_lifetime(browser, context, factory):
    upload_row(browser)

    with time_machine.travel(get_utc_now() + PENDING_IMPORT_LIFETIME):
        delete_expired_records(context)

    assert factory.count_rows(PendingImport) == 0


def test_file_above_the_default_body_limit_reaches_the_parser(browser):
    assert "Whole file" in get_text(upload_file(browser, b"\xff" * 2_000_000))


def test_missing_file_is_shown_beside_its_field(browser):
    assert get_field_errors(browser.post("/import")) == {"spreadsheet": "Choose a file."}


def test_excel_template_is_readable_by_the_import(browser):
    response = upload_file(browser, browser.get("/import/template.xlsx").content)

    assert "no rows below its header" in get_text(response)
