from sqlalchemy import text


def test_server_with_current_schema_is_ready(client):
    assert client.get("/ready").json() == {"status": "ready"}


def test_server_with_another_schema_is_healthy_but_not_ready(client, context):
    with context.database.write() as db:
        db.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    assert (client.get("/health").status_code, client.get("/ready").status_code) == (200, 503)
