"""Creates, exports and drops the throwaway database of a fault run. Results are printed as JSON."""

import json
import os
import secrets
from pathlib import Path
from uuid import uuid4

import typer
from sqlalchemy import create_engine, make_url, select
from sqlalchemy.orm import Session

from dev.server.seed.bank import seed_bank
from dev.server.seed.customers import seed_customers
from fieldteller.agents.models import Agent, AgentRole
from fieldteller.agents.service import add_agent
from fieldteller.auth.hashing import hash_secret
from fieldteller.database import Database
from fieldteller.migrations.runner import migrate_database
from fieldteller.transactions.models import Transaction

app = typer.Typer(add_completion=False)


@app.command("create")
def create_database(
    data_directory: Path, agent_count: int, transaction_limit_minor: int, daily_limit_minor: int
) -> None:
    """Create a bank with customers and no transactions, on PostgreSQL when TEST_DATABASE_URL is set."""
    database_url = _create_empty_database(data_directory)
    database = Database(database_url)
    migrate_database(database)
    with database.write() as db:
        seeded_agents = seed_bank(db)
        seed_customers(db, seeded_agents)
        branch_id = next(iter(seeded_agents.values())).branch_id
        logins = _add_agents(db, branch_id, agent_count, transaction_limit_minor, daily_limit_minor)
    database.close()
    typer.echo(json.dumps({"databaseUrl": database_url, "logins": logins}))


@app.command("export")
def export_transactions() -> None:
    """Print every transaction in DATABASE_URL, read without the API."""
    statement = select(
        Transaction.id,
        Transaction.status,
        Transaction.agent_id.label("agentId"),
        Transaction.to_account_id.label("accountId"),
        Transaction.amount_minor.label("amountMinor"),
        Transaction.business_date.label("businessDate"),
        Transaction.failure_reason.label("failureReason"),
    )
    with Database(os.environ["DATABASE_URL"]).read() as db:
        typer.echo(json.dumps([row._asdict() for row in db.execute(statement)], default=str))


@app.command("drop")
def drop_database() -> None:
    """Drop DATABASE_URL if `create` made it on PostgreSQL."""
    name = make_url(os.environ["DATABASE_URL"]).database or ""
    if name.startswith("fieldteller_faults_"):
        _execute_on_postgresql(f'DROP DATABASE "{name}" WITH (FORCE)')


def _create_empty_database(data_directory: Path) -> str:
    server_url = os.environ.get("TEST_DATABASE_URL")
    if not server_url:
        return f"sqlite:///{data_directory / 'fieldteller.db'}"
    name = f"fieldteller_faults_{uuid4().hex}"
    _execute_on_postgresql(f'CREATE DATABASE "{name}"')
    return make_url(server_url).set(database=name).render_as_string(hide_password=False)


def _execute_on_postgresql(statement: str) -> None:
    url = make_url(os.environ["TEST_DATABASE_URL"]).set(drivername="postgresql+psycopg")
    with create_engine(url, isolation_level="AUTOCOMMIT").connect() as connection:
        connection.exec_driver_sql(statement)


def _add_agents(
    db: Session, branch_id: str, agent_count: int, transaction_limit_minor: int, daily_limit_minor: int
) -> list[dict[str, str]]:
    password, pin = secrets.token_urlsafe(), f"{secrets.randbelow(1_000_000):06d}"
    password_hash, pin_hash = hash_secret(password), hash_secret(pin)
    logins = []
    for index in range(agent_count):
        agent = Agent(
            name=f"Simulated Agent {index}",
            email=f"agent{index}@faults.example",
            role=AgentRole.AGENT,
            branch_id=branch_id,
            password_hash=password_hash,
            pin_hash=pin_hash,
            pin_version=1,
            transaction_limit_minor=transaction_limit_minor,
            daily_collection_limit_minor=daily_limit_minor,
        )
        logins.append(
            {"agentId": add_agent(db, agent).id, "email": agent.email, "password": password, "pin": pin}
        )
    return logins


if __name__ == "__main__":
    app()
