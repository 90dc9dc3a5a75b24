from datetime import timedelta

import time_machine

from fieldteller.auth.models import SignInCode
from fieldteller.clock import get_utc_now
from fieldteller.jobs import delete_expired_records
from fieldteller.pin.models import PinProof
from tests.support.factories import PASSWORD


def test_clean_up_deletes_expired_codes(client, context, factory):
    client.post("/auth/login", json={"email": factory.create_agent().email, "password": PASSWORD})

    with time_machine.travel(get_utc_now() + timedelta(minutes=6)):
        delete_expired_records(context)

    assert factory.count_rows(SignInCode) == 0


def test_clean_up_keeps_unexpired_pin_proof(context, factory, device):
    device.create_pin_proof()

    delete_expired_records(context)

    assert factory.count_rows(PinProof) == 1
