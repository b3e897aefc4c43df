"""Runs random write sequences against PostgreSQL and checks the invariants after every step."""

from hypothesis import HealthCheck, Phase, note, seed, settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.ledger.invariants import assert_ledger_invariants
from tests.ledger.random_requests import (
    TRADING_DATES,
    build_buyer_request,
    build_random_request,
    build_truckload_request,
)
from tests.ledger.report_checks import (
    assert_daily_summary_matches_reports,
    assert_statement_matches_buyer,
)

EXAMPLE_COUNT = 5
STEP_COUNT = 60
REPORT_CHECK_INTERVAL = 20
REPLAY_PROBABILITY = 0.15
ROW_COLLECTIONS = ("buyers", "records", "truckloads")


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, api):
        super().__init__()
        self.api = api
        self.state = self.load_state()
        self.previous_state = self.state
        self.replayable_requests = []
        self.write_count = 0

    def load_state(self):
        state = self.api.get_ledger_state()
        # Requests choose rows by index, so the order must be the same in every run.
        state["buyers"].sort(key=lambda buyer: buyer["name"])
        state["truckloads"].sort(key=lambda truckload: truckload["createdAt"])
        return state

    def send_request(self, request):
        response = self.api.http_client.request(
            request.method, request.path, json=request.body, headers=self.api.headers
        )
        note(f"{request} returned {response.status_code}")
        self.previous_state, self.state = self.state, self.load_state()
        return response

    def send_write(self, request):
        response = self.send_request(request)
        self.write_count += 1
        assert response.status_code in (200, 201, 409), response.text
        if response.status_code == 409:
            assert self.state == self.previous_state
        elif response.status_code == 201 or request.path.endswith("/void"):
            self.replayable_requests.append(request)

    def replay_write(self, request):
        assert self.send_request(request).status_code == 200
        assert self.state == self.previous_state

    # Hypothesis chooses the generator's seed, so a failing sequence is reproducible.
    @initialize(random=strategies.randoms(use_true_random=True))
    def create_first_buyer_and_truckload(self, random):
        self.random = random
        self.send_write(build_buyer_request(random, self.state))
        self.send_write(build_truckload_request(random, self.state))

    @rule()
    def send_random_request(self):
        if self.random.random() < REPLAY_PROBABILITY:
            self.replay_write(self.random.choice(self.replayable_requests))
        else:
            self.send_write(build_random_request(self.random, self.state))

    @invariant()
    def check_sums(self):
        assert_ledger_invariants(self.state)

    @invariant()
    def check_settled_net_amounts(self):
        net_amounts = {row["id"]: row["netAmount"] for row in self.state["truckloads"]}
        for truckload in self.previous_state["truckloads"]:
            if truckload["status"] == "settled":
                assert net_amounts[truckload["id"]] == truckload["netAmount"]

    @invariant()
    def check_versions_of_changed_rows(self):
        for collection in ROW_COLLECTIONS:
            for row in self.state[collection]:
                if row not in self.previous_state[collection]:
                    assert row["version"] == self.state["cursor"]

    @precondition(lambda self: self.write_count % REPORT_CHECK_INTERVAL == 0)
    @invariant()
    def check_reports(self):
        for buyer in self.state["buyers"]:
            assert_statement_matches_buyer(self.api, buyer)
        for date in TRADING_DATES:
            assert_daily_summary_matches_reports(self.api, date)


def test_random_writes_hold_invariants(create_member_api, other_business_api):
    other_business_api.create_buyer("客户0", openingDebt=5_000, openingDeposit=5_000)
    other_state_before = other_business_api.get_ledger_state()

    @seed(1)
    def create_machine():
        return LedgerMachine(create_member_api())

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=STEP_COUNT,
            database=None,
            deadline=None,
            # Shrinking repeats whole sequences against PostgreSQL, which takes minutes.
            phases=[Phase.generate],
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )

    assert other_business_api.get_ledger_state() == other_state_before
