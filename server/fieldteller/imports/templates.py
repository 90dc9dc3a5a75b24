"""Empty import files with the expected headings."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from fieldteller.imports.columns import HEADINGS

COLUMN_WIDTH = 22
TEXT_FORMAT = "@"


def create_csv_template() -> bytes:
    return (",".join(HEADINGS.values()) + "\r\n").encode("utf-8-sig")


def create_xlsx_template() -> bytes:
    """Every column is text, so that the spreadsheet keeps leading zeros and converts no dates."""
    workbook = Workbook()
    sheet = workbook.active
    sheet.title = "Customers"
    sheet.freeze_panes = "A2"
    for column_number, heading in enumerate(HEADINGS.values(), start=1):
        sheet.cell(1, column_number, heading).font = Font(bold=True)
        dimensions = sheet.column_dimensions[get_column_letter(column_number)]
        dimensions.width = COLUMN_WIDTH
        dimensions.number_format = TEXT_FORMAT
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
