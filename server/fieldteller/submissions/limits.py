from fieldteller.agents.schemas import Profile
from fieldteller.errors import ApiError, ErrorCode


def list_limit_blockers(supervisor: Profile, amount_minor: int) -> list[ApiError]:
    """Return one error when `amount_minor` exceeds the supervisor's approval limit, otherwise none."""
    limit_minor = supervisor.approval_limit_minor
    if amount_minor <= limit_minor:
        return []
    message = f"amountMinor {amount_minor} exceeds the approval limit {limit_minor}"
    return [ApiError(ErrorCode.APPROVAL_LIMIT_EXCEEDED, message, limit_minor=limit_minor)]
