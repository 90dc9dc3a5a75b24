"""Maps audit events to stale topics, and decides who receives them."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from enum import Enum, auto
from typing import NamedTuple

from fieldteller.live.feed import FeedEvent
from fieldteller.live.schemas import Topic


class ChannelKind(Enum):
    BANK = auto()
    BRANCH = auto()
    # The branch's own supervisors, who read its history.
    SUPERVISORS = auto()
    # The same, and the covering supervisor, who decide its approvals.
    APPROVERS = auto()
    AGENT = auto()


class Channel(NamedTuple):
    kind: ChannelKind
    # An agent id for `AGENT`, None for `BANK`, and otherwise a branch id.
    owner_id: str | None = None


BANK_CHANNEL = Channel(ChannelKind.BANK)

# What approving a submission changes, besides the submission itself.
_APPROVAL_TOPICS_BY_KIND = {
    "account_opening": {Topic.CUSTOMERS},
    "merchant": {Topic.MERCHANTS},
    "reversal": {Topic.TRANSACTIONS},
}
_CASH_SUBMISSION_KINDS = {"handover", "reversal", "cash_return"}

Routes = Iterator[tuple[Channel, set[Topic]]]


def group_topics_by_channel(events: Iterable[FeedEvent]) -> dict[Channel, set[Topic]]:
    topics_by_channel: dict[Channel, set[Topic]] = defaultdict(set)
    for event in events:
        for channel, topics in _route_event(event):
            topics_by_channel[channel] |= topics
    return topics_by_channel


def _route_event(event: FeedEvent) -> Routes:
    match event.action.split("."):
        case ["transaction", _]:
            yield _get_agent_channel(event), {Topic.TRANSACTIONS, Topic.CASH}
            yield Channel(ChannelKind.SUPERVISORS, event.branch_id), {Topic.TRANSACTIONS}
            yield Channel(ChannelKind.APPROVERS, event.branch_id), {Topic.CASH}
        case ["submission", verb]:
            yield from _route_submission_event(event, is_approved=verb == "approved")
        # `customers` makes a phone download the customer cache, which a new customer does not justify
        # for the whole branch. The agent who opened the account receives it with the approval.
        case ["customer", "registered"]:
            pass
        case ["customer" | "account", _]:
            yield _get_branch_channel(event), {Topic.CUSTOMERS}
        case ["agent", "signed_in" | "device_enrolled"]:
            pass
        case ["agent", _]:
            yield Channel(ChannelKind.AGENT, event.subject_id or event.actor_id), {Topic.PROFILE}
        case ["branch", _]:
            yield _get_branch_channel(event), {Topic.PROFILE}
            yield Channel(ChannelKind.APPROVERS, event.branch_id), {Topic.APPROVALS, Topic.CASH}
        case ["bank", _]:
            yield BANK_CHANNEL, {Topic.BRANDING, Topic.PROFILE}


def _route_submission_event(event: FeedEvent, *, is_approved: bool) -> Routes:
    kind = (event.details or {}).get("kind", "")
    cash_topics = {Topic.CASH} if kind in _CASH_SUBMISSION_KINDS else set()
    approval_topics = _APPROVAL_TOPICS_BY_KIND.get(kind, set()) if is_approved else set()
    yield _get_agent_channel(event), {Topic.SUBMISSIONS, *cash_topics, *approval_topics}
    yield Channel(ChannelKind.APPROVERS, event.branch_id), {Topic.APPROVALS, Topic.SUBMISSIONS, *cash_topics}


def _get_agent_channel(event: FeedEvent) -> Channel:
    """`details.agentId` names the record's agent when someone else acted on it."""
    return Channel(ChannelKind.AGENT, (event.details or {}).get("agentId", event.actor_id))


def _get_branch_channel(event: FeedEvent) -> Channel:
    return BANK_CHANNEL if event.branch_id is None else Channel(ChannelKind.BRANCH, event.branch_id)
