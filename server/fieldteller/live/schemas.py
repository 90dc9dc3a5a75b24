"""The messages of the `/live` WebSocket."""

from enum import StrEnum, auto

from fieldteller.schemas import ApiModel, Token


class Topic(StrEnum):
    """The first element of the app's query keys."""

    TRANSACTIONS = auto()
    CUSTOMERS = auto()
    APPROVALS = auto()
    SUBMISSIONS = auto()
    MERCHANTS = auto()
    CASH = auto()
    BRANDING = auto()
    PROFILE = auto()


class LiveCredentials(ApiModel):
    """The client's first and only message."""

    access_token: Token


class LiveUpdate(ApiModel):
    """`topics` is empty in a heartbeat. The first update confirms the subscription."""

    topics: list[Topic]
