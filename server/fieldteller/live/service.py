"""Determines which topics are stale for each connected session."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.auth.models import AgentSession
from fieldteller.auth.sessions import IS_SESSION_OPEN
from fieldteller.bank.models import Branch
from fieldteller.clock import get_utc_now
from fieldteller.database import Database
from fieldteller.live.feed import AuditFeed
from fieldteller.live.routing import BANK_CHANNEL, Channel, ChannelKind, group_topics_by_channel
from fieldteller.live.schemas import Topic


class TopicPoller:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._feed: AuditFeed | None = None

    def poll_topics(self, session_ids: Collection[str]) -> dict[str, set[Topic]]:
        """Return the topics that changed since the last call, by session id. Ended sessions are omitted."""
        with self._database.read() as db:
            channels_by_session_id = list_session_channels(db, session_ids)
            self._feed = self._feed or AuditFeed(db)
            topics_by_channel = group_topics_by_channel(self._feed.read_events(db))
        return {
            session_id: {topic for channel in channels for topic in topics_by_channel.get(channel, ())}
            for session_id, channels in channels_by_session_id.items()
        }


def list_session_channels(db: Session, session_ids: Collection[str]) -> dict[str, list[Channel]]:
    """Read at every poll, so that a sign-out, a new role or a new branch applies to an open socket."""
    covered_branch_ids = _list_covered_branch_ids(db)
    rows = db.connection().execute(
        select(AgentSession.id, Agent.id, Agent.role, Agent.branch_id)
        .join(Agent, Agent.id == AgentSession.agent_id)
        .where(AgentSession.id.in_(session_ids), IS_SESSION_OPEN),
        {"now": get_utc_now()},
    )
    channels_by_session_id = {}
    for session_id, agent_id, role, branch_id in rows:
        channels = [
            BANK_CHANNEL,
            Channel(ChannelKind.BRANCH, branch_id),
            Channel(ChannelKind.AGENT, agent_id),
        ]
        if role == AgentRole.SUPERVISOR:
            channels.append(Channel(ChannelKind.SUPERVISORS, branch_id))
            for supervised_id in (branch_id, *covered_branch_ids[agent_id]):
                channels.append(Channel(ChannelKind.APPROVERS, supervised_id))
        channels_by_session_id[session_id] = channels
    return channels_by_session_id


def _list_covered_branch_ids(db: Session) -> defaultdict[str | None, list[str]]:
    branch_ids_by_supervisor_id = defaultdict(list)
    for supervisor_id, branch_id in db.execute(
        select(Branch.covering_supervisor_id, Branch.id).where(Branch.covering_supervisor_id.is_not(None))
    ):
        branch_ids_by_supervisor_id[supervisor_id].append(branch_id)
    return branch_ids_by_supervisor_id
