from fieldteller.cli import app

app(prog_name="fieldteller")
