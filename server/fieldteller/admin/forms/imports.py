from wtforms import FileField
from wtforms.validators import ValidationError

from fieldteller.admin.forms.base import BaseForm
from fieldteller.imports.tables import MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT


class ImportForm(BaseForm):
    spreadsheet = FileField(
        "Spreadsheet",
        description=f"CSV or XLSX, with up to {MAX_ROW_COUNT:,} rows and {MAX_FILE_BYTE_COUNT // 2**20} MB.",
        render_kw={"accept": ".csv,.xlsx", "data-max-byte-count": MAX_FILE_BYTE_COUNT},
    )

    def validate_spreadsheet(self, field: FileField) -> None:
        if field.name not in self.files:
            raise ValidationError("Choose a file.")
