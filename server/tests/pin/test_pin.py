import pytest

from fieldteller.audit.models import AuditEvent
from fieldteller.pin.schemas import Enrolment
from tests.support.concurrency import run_concurrently
from tests.support.factories import PIN

WRONG_PIN = "135792"


@pytest.fixture
def new_device(factory):
    return factory.create_device(pin_hash=None)


def verify_pin(device, pin, **fields):
    return device.post("/auth/pin/verify", {"pin": pin, **fields})


def enter_wrong_pins(device, entry_count):
    return [verify_pin(device, WRONG_PIN) for _ in range(entry_count)][-1]


def report_failures(device, failure_count):
    return device.request("PUT", "/auth/pin/failures", json={"failureCount": failure_count})


@pytest.mark.parametrize(
    ("pin", "error_code"),
    [
        ("111111", "pin_repeated_digit"),
        ("123456", "pin_sequence"),
        ("654321", "pin_sequence"),
        ("012345", "pin_sequence"),
        ("12345", "invalid_request"),
    ],
)
def test_setup_refuses_weak_pin(new_device, pin, error_code):
    assert new_device.post("/auth/pin", {"pin": pin}).json()["errorCode"] == error_code


def test_setup_returns_key_that_signs_collections(new_device, account):
    new_device.enrolment = Enrolment(**new_device.post("/auth/pin", {"pin": "482913"}).json())

    assert new_device.collect_cash(account).json()["status"] == "posted"


def test_setup_can_be_repeated_after_lost_response(new_device):
    new_device.post("/auth/pin", {"pin": "482913"})

    assert new_device.post("/auth/pin", {"pin": "482913"}).status_code == 200


def test_setup_does_not_replace_existing_pin(device):
    assert device.post("/auth/pin", {"pin": "482913"}).json()["errorCode"] == "wrong_pin"


def test_each_enrolment_has_its_own_key(device):
    enrolment = verify_pin(device, PIN, enrol=True).json()["enrolment"]

    assert enrolment["signingKey"] != device.enrolment.signing_key


def test_wrong_pin_is_403_with_attempts_left(device):
    response = enter_wrong_pins(device, 1)

    assert (response.status_code, response.json()["attemptsLeft"]) == (403, 4)


def test_fifth_wrong_pin_ends_session(device):
    response = enter_wrong_pins(device, 5)

    assert (response.json()["errorCode"], device.get("/auth/me").status_code) == ("pin_locked", 401)


def test_lockout_writes_audit_event(factory, device):
    enter_wrong_pins(device, 5)

    assert factory.count_rows(AuditEvent, AuditEvent.action == "agent.locked") == 1


def test_correct_pin_resets_count(device):
    enter_wrong_pins(device, 4)
    verify_pin(device, PIN)

    assert enter_wrong_pins(device, 1).json()["attemptsLeft"] == 4


def test_collection_approved_on_device_resets_count(device, account):
    enter_wrong_pins(device, 4)
    device.collect_cash(account)

    assert enter_wrong_pins(device, 1).json()["attemptsLeft"] == 4


def test_replayed_collection_does_not_reset_count(device, account):
    body = device.sign_collection(account)
    device.post("/transactions", body)
    enter_wrong_pins(device, 4)
    device.post("/transactions", body)

    assert enter_wrong_pins(device, 1).json()["errorCode"] == "pin_locked"


def test_concurrent_guesses_share_one_count(device):
    responses = run_concurrently(lambda _: verify_pin(device, WRONG_PIN), range(12))

    assert sum(response.json()["errorCode"] == "wrong_pin" for response in responses) == 4


def test_offline_failures_count_toward_lockout(device):
    report_failures(device, 4)

    assert enter_wrong_pins(device, 1).json()["errorCode"] == "pin_locked"


def test_repeated_report_is_not_added(device):
    report_failures(device, 2)
    report_failures(device, 2)

    assert enter_wrong_pins(device, 1).json()["attemptsLeft"] == 2


def test_report_cannot_lower_count_of_server_checks(device):
    enter_wrong_pins(device, 4)
    report_failures(device, 0)

    assert enter_wrong_pins(device, 1).json()["errorCode"] == "pin_locked"


def test_report_of_5_ends_session(device):
    report_failures(device, 5)

    assert device.get("/auth/me").status_code == 401


def test_late_report_does_not_affect_newer_session(factory, device):
    newer_device = factory.create_device(device.agent)

    report_failures(device, 5)

    assert verify_pin(newer_device, PIN).status_code == 200


def test_changed_pin_is_accepted(device):
    device.post("/auth/pin/change", {"currentPin": PIN, "newPin": "482913"})

    assert verify_pin(device, "482913").status_code == 200


def test_wrong_current_pin_counts_toward_lockout(device):
    device.post("/auth/pin/change", {"currentPin": WRONG_PIN, "newPin": "482913"})

    assert enter_wrong_pins(device, 1).json()["attemptsLeft"] == 3


def test_change_refuses_weak_pin(device):
    response = device.post("/auth/pin/change", {"currentPin": PIN, "newPin": "123456"})

    assert response.json()["errorCode"] == "pin_sequence"


def test_change_increments_pin_version(device):
    device.post("/auth/pin/change", {"currentPin": PIN, "newPin": "482913"})

    assert device.get("/auth/me").json()["pinVersion"] == device.enrolment.pin_version + 1


def test_change_ends_only_the_other_sessions(factory, device):
    other_device = factory.create_device(device.agent)

    device.post("/auth/pin/change", {"currentPin": PIN, "newPin": "482913"})

    assert (device.get("/auth/me").status_code, other_device.get("/auth/me").status_code) == (200, 401)
