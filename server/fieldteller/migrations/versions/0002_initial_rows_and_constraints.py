"""Insert the initial rows, and add the constraints that Alembic does not generate."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

APPEND_ONLY_TABLES = ("ledger_entries", "audit_events")


def upgrade() -> None:
    insert_initial_rows()
    if op.get_bind().dialect.name == "sqlite":
        create_sqlite_triggers()
    else:
        create_postgresql_triggers()
        # Branches and agents refer to each other. SQLite accepted this key in CREATE TABLE.
        op.create_foreign_key(
            "fk_branches_covering_supervisor_id", "branches", "agents", ["covering_supervisor_id"], ["id"]
        )


def insert_initial_rows() -> None:
    bank = {
        "id": 1,
        "name": "FieldTeller",
        "primary_color": "#111111",
        "currency": "USD",
        "minor_units": 2,
        "time_zone": "UTC",
        "transaction_limit_minor": 500_000_00,
        "daily_collection_limit_minor": 2_000_000_00,
        "daily_transfer_limit_minor": 2_000_000_00,
        "annual_rate_pct": "12",
    }
    opening_balances_account = {
        "id": "00000000-0000-0000-0000-000000000000",
        "kind": "opening_balances",
        "balance_minor": 0,
    }
    for table_name, row in (("bank", bank), ("ledger_accounts", opening_balances_account)):
        op.bulk_insert(sa.table(table_name, *map(sa.column, row)), [row])


def create_sqlite_triggers() -> None:
    for table_name in APPEND_ONLY_TABLES:
        for operation in ("update", "delete"):
            op.execute(
                f"CREATE TRIGGER {table_name}_refuse_{operation} BEFORE {operation} ON {table_name} "
                f"BEGIN SELECT RAISE(ABORT, '{table_name} is append-only'); END"
            )


def create_postgresql_triggers() -> None:
    op.execute(
        "CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS "
        "$$ BEGIN RAISE EXCEPTION USING MESSAGE = TG_TABLE_NAME || ' is append-only'; END $$"
    )
    for table_name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER {table_name}_refuse_change BEFORE UPDATE OR DELETE ON {table_name} "
            "FOR EACH ROW EXECUTE FUNCTION refuse_change()"
        )
