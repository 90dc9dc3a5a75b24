"""Database engines, and the read and write units of work that services open."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from sqlite3 import Connection as SqliteConnection

from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url, text
from sqlalchemy.orm import Session, sessionmaker

BUSY_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
# A write whose changed pages do not fit in the cache writes each index page many times.
WRITER_CACHE_KIBIBYTE_COUNT = 24 * 1024
BULK_CACHE_KIBIBYTE_COUNT = 128 * 1024
# A commit runs a checkpoint only when the log reaches this size (100 MB). See `checkpoints.py`.
MAX_LOG_PAGE_COUNT = 25_000


class Database:
    """Open one unit of work at a time in a thread, and never hash or send mail inside `write`.

    On SQLite, writers queue for a single connection. On PostgreSQL they run concurrently, so a
    service locks the rows that it checks: agents first, then ledger accounts, each in id order.
    """

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url)
        self.is_sqlite = url.get_backend_name() == "sqlite"
        self._sqlite_file = _SqliteFile(Path(url.database or "")) if self.is_sqlite else None
        if self.is_sqlite:
            self.read_engine = _create_sqlite_engine(url, POOL_SIZE, "BEGIN")
            self.write_engine = _create_sqlite_engine(url, 1, "BEGIN IMMEDIATE")
            event.listen(self.write_engine, "connect", _configure_sqlite_writer)
        else:
            self.read_engine = _create_postgresql_engine(url)
            self.write_engine = _create_postgresql_engine(url)
        self._create_read_session = sessionmaker(self.read_engine)
        self._create_write_session = sessionmaker(self.write_engine, expire_on_commit=False)

    @contextmanager
    def read(self) -> Iterator[Session]:
        self._check_file()
        with self._create_read_session() as db:
            yield db

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Commit when the block exits, or roll back when it raises."""
        self._check_file()
        with self._create_write_session.begin() as db:
            yield db

    @contextmanager
    def write_in_bulk(self) -> Iterator[Session]:
        """Like `write`, with a larger SQLite page cache until the block exits."""
        with self.write() as db:
            if not self.is_sqlite:
                yield db
                return
            db.execute(text(f"PRAGMA cache_size = -{BULK_CACHE_KIBIBYTE_COUNT}"))
            try:
                yield db
            finally:
                db.execute(text(f"PRAGMA cache_size = -{WRITER_CACHE_KIBIBYTE_COUNT}"))

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()

    def _check_file(self) -> None:
        if self._sqlite_file:
            self._sqlite_file.check_identity()


class _SqliteFile:
    """In WAL mode, SQLite keeps committing to a deleted or replaced file, and those commits are lost."""

    def __init__(self, path: Path) -> None:
        if not path.exists():
            path.parent.mkdir(parents=True, exist_ok=True)
            path.touch(mode=0o600)
        self._path = path.absolute()
        self._inode = path.stat().st_ino

    def check_identity(self) -> None:
        if self._path.stat().st_ino != self._inode:
            raise FileNotFoundError(f"{self._path} was replaced after it was opened")


def _create_sqlite_engine(url: URL, pool_size: int, begin_statement: str) -> Engine:
    engine = create_engine(
        url,
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"timeout": BUSY_TIMEOUT_SECONDS, "isolation_level": None},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: SqliteConnection, _record: object) -> None:
        connection.execute("PRAGMA journal_mode = WAL")
        connection.execute("PRAGMA synchronous = FULL")
        connection.execute("PRAGMA foreign_keys = ON")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


def _configure_sqlite_writer(connection: SqliteConnection, _record: object) -> None:
    connection.execute(f"PRAGMA cache_size = -{WRITER_CACHE_KIBIBYTE_COUNT}")
    connection.execute(f"PRAGMA wal_autocheckpoint = {MAX_LOG_PAGE_COUNT}")
    # A statement that inserts several rows keeps a journal, which would otherwise go to a temporary file.
    connection.execute("PRAGMA temp_store = MEMORY")


def _create_postgresql_engine(url: URL) -> Engine:
    return create_engine(
        url.set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
    )
