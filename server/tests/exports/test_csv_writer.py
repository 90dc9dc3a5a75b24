from itertools import repeat

import pytest

from fieldteller.exports.csv_writer import CHUNK_CHARACTER_COUNT, encode_csv, escape_formula


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "  =1", "＝1"])
def test_escape_formula_prefixes_a_formula(text):
    assert escape_formula(text) == f"'{text}"


def test_escape_formula_prefixes_a_formula_after_a_semicolon():
    assert escape_formula("rent;=1+1") == "rent;'=1+1"


@pytest.mark.parametrize("text", ["Zoë N'Diaye-Okoro", "a@bank.example", "1+1", ""])
def test_escape_formula_keeps_other_text(text):
    assert escape_formula(text) == text


def test_encode_csv_yields_before_it_has_read_every_row():
    chunks = encode_csv(["name"], repeat(["Grace"]))

    assert len(next(chunks)) < 2 * CHUNK_CHARACTER_COUNT
