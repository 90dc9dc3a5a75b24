from fieldteller.bank.service import set_logo


def test_branding_needs_no_token(client, factory):
    factory.update_bank(name="Hill Bank", currency="KWD", minor_units=3)

    branding = client.get("/branding").json()

    assert (branding["bankName"], branding["currency"], branding["minorUnits"]) == ("Hill Bank", "KWD", 3)


def test_logo_url_is_null_without_logo(client):
    assert client.get("/branding").json()["logoUrl"] is None


def test_logo_url_serves_logo(client, context):
    with context.database.write() as db:
        set_logo(db, b"png bytes")

    assert client.get(client.get("/branding").json()["logoUrl"]).content == b"png bytes"
