"""Seeded sequences of user actions and faults, against a model of the balance."""

import dataclasses
from random import Random

import pytest

from proofline.core.rate_limits import RateLimiter
from proofline.searches.refresh import refresh_boards
from tests.support.drafts import post_draft, post_revision, reload_draft
from tests.support.ledger import expire_drafts
from tests.support.purchases import buy_credits
from tests.support.searches import post_search

SIGNUP_CREDIT_COUNT = 2
PACK_CREDIT_COUNT = 10
STEP_COUNT = 70


class LedgerMachine:
    def __init__(self, client, fake_llm, random):
        self.client, self.fake_llm, self.random = client, fake_llm, random
        self.runtime = client.app.state.runtime
        self.expected_balance = SIGNUP_CREDIT_COUNT
        self.drafts = []
        self.queued_ids = set()
        self.transaction_ids = set()

    def run_random_step(self):
        weights = {
            self.request_draft: 8,
            self.search_roles: 6,
            self.finish_drafts: 3,
            self.fail_drafts: 1,
            self.pass_deadline: 1,
            self.submit_purchase: 1,
            self.cancel_draft: 2 if self.drafts else 0,
            self.request_revision: 3 if self.drafts else 0,
        }
        self.random.choices(list(weights), list(weights.values()))[0]()

    def request_draft(self):
        response = post_draft(self.client)
        assert response.status_code == (200 if self.expected_balance else 402)
        if self.expected_balance:
            self.expected_balance -= 1
            self.drafts.append(response.json())
            self.queued_ids.add(response.json()["id"])

    def finish_drafts(self):
        self.runtime.queue.run_pending_tasks(self.runtime)
        self.queued_ids.clear()

    def fail_drafts(self):
        self.expected_balance += len(self.queued_ids)
        self.fake_llm.set_failure()
        self.finish_drafts()
        self.fake_llm.handlers.clear()

    def pass_deadline(self):
        self.expected_balance += len(self.queued_ids)
        self.queued_ids.clear()
        expire_drafts(self.runtime)

    def cancel_draft(self):
        draft_id = self.random.choice(self.drafts[-2:])["id"]
        self.client.post(f"/drafts/{draft_id}/cancel")
        self.expected_balance += draft_id in self.queued_ids
        self.queued_ids.discard(draft_id)

    def request_revision(self):
        draft = reload_draft(self.client, self.random.choice(self.drafts))
        assert post_revision(self.client, draft).status_code == (200 if draft["canRevise"] else 409)

    def search_roles(self):
        account = self.client.get("/account").json()
        needs_credit = account["freeSearchesLeft"] + account["paidSearchesLeft"] == 0
        is_refused = needs_credit and self.expected_balance == 0
        response = post_search(self.client, canSpendCredit=True)
        assert response.status_code == (402 if is_refused else 200)
        self.expected_balance -= needs_credit and not is_refused

    def submit_purchase(self):
        transaction_id = self.random.choice(["first", "second"])
        assert buy_credits(self.client, transaction_id).status_code == 200
        if transaction_id not in self.transaction_ids:
            self.transaction_ids.add(transaction_id)
            self.expected_balance += PACK_CREDIT_COUNT


@pytest.mark.parametrize("seed", range(3))
def test_balance_is_the_ledger_sum_and_never_negative(app, runtime, client, fake_llm, seed):
    settings = runtime.settings.model_copy(update={"rate_limit_multiplier": 100})
    rate_limiter = RateLimiter(runtime.redis, settings)
    app.state.runtime = dataclasses.replace(runtime, settings=settings, rate_limiter=rate_limiter)
    refresh_boards(runtime)
    machine = LedgerMachine(client, fake_llm, Random(seed))

    for _ in range(STEP_COUNT):
        machine.run_random_step()

        balance = client.get("/account").json()["credits"]
        ledger_sum = sum(row["delta"] for row in client.get("/credits").json()["history"])
        assert balance == ledger_sum == machine.expected_balance >= 0
