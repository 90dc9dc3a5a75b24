"""Random sequences of money operations, compared with a model of the expected balances."""

from collections import Counter
from contextlib import ExitStack

import hypothesis
from fastapi.testclient import TestClient
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from fieldteller.app import create_app
from fieldteller.ledger.verification import verify_ledger
from tests.support.cash import request_handover, request_reversal
from tests.support.factories import Factory
from tests.support.mailer import FakeMailer
from tests.support.submissions import approve_submission

ACCOUNT_INDEXES = st.integers(0, 2)
DEVICE_INDEXES = st.integers(0, 1)
AMOUNTS = st.sampled_from([1, 10_00, 25_00, 60_00])


class LedgerMachine(RuleBasedStateMachine):
    movements = Bundle("movements")

    def __init__(self, open_settings):
        super().__init__()
        self.exit_stack = ExitStack()
        settings = self.exit_stack.enter_context(open_settings())
        self.factory = Factory(self.exit_stack.enter_context(TestClient(create_app(settings, FakeMailer()))))
        self.devices = [self.factory.create_device() for _ in range(2)]
        self.supervisor = self.factory.create_supervisor_device()
        self.accounts = [self.factory.create_account() for _ in range(3)]
        self.expected_balances = Counter()
        self.reversed_ids = set()

    def teardown(self):
        self.exit_stack.close()

    def move_expected_money(self, debited, credited, amount_minor):
        self.expected_balances[debited.id] -= amount_minor
        self.expected_balances[credited.id] += amount_minor

    @rule(target=movements, device_index=DEVICE_INDEXES, account_index=ACCOUNT_INDEXES, amount_minor=AMOUNTS)
    def collect_cash(self, device_index, account_index, amount_minor):
        device, account = self.devices[device_index], self.accounts[account_index]
        transaction = device.collect_cash(account, amount_minor).json()
        self.move_expected_money(device.agent, account, amount_minor)
        return device, transaction, device.agent, account

    @rule(target=movements, device_index=DEVICE_INDEXES, account_index=ACCOUNT_INDEXES, amount_minor=AMOUNTS)
    def transfer_money(self, device_index, account_index, amount_minor):
        device = self.devices[device_index]
        source, destination = self.accounts[account_index], self.accounts[account_index - 1]
        response = device.transfer_money(source, destination, amount_minor)
        if amount_minor > self.expected_balances[source.id]:
            return multiple()
        self.move_expected_money(source, destination, amount_minor)
        return device, response.json(), source, destination

    @rule(movement=movements)
    def reverse_transaction(self, movement):
        device, transaction, payer, payee = movement
        response = request_reversal(device, transaction)
        if response.status_code != 201:
            return
        approve_submission(self.supervisor, response.json())
        amount_minor = transaction["amountMinor"]
        if transaction["id"] not in self.reversed_ids and amount_minor <= self.expected_balances[payee.id]:
            self.reversed_ids.add(transaction["id"])
            self.move_expected_money(payee, payer, amount_minor)

    @rule(device_index=DEVICE_INDEXES, amount_minor=AMOUNTS)
    def hand_over_cash(self, device_index, amount_minor):
        device = self.devices[device_index]
        response = request_handover(device, amount_minor)
        if response.status_code == 201:
            approve_submission(self.supervisor, response.json())
        if amount_minor <= -self.expected_balances[device.agent.id]:
            self.move_expected_money(self.factory.default_branch, device.agent, amount_minor)

    @invariant()
    def check_balances_match_model(self):
        for owner in (
            *self.accounts,
            *(device.agent for device in self.devices),
            self.factory.default_branch,
        ):
            assert self.factory.get_balance(owner) == self.expected_balances[owner.id]

    @invariant()
    def check_no_customer_is_overdrawn(self):
        assert min(map(self.factory.get_balance, self.accounts)) >= 0

    @invariant()
    def check_ledger_is_consistent(self):
        with self.factory.database.read() as db:
            assert verify_ledger(db) == []


def test_ledger_stays_balanced_without_overdraft(open_settings):
    run_state_machine_as_test(
        lambda: LedgerMachine(open_settings),
        settings=hypothesis.settings(
            max_examples=8,
            stateful_step_count=30,
            derandomize=True,
            deadline=None,
            database=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )
