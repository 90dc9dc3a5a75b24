"""Applies an edit to a record, and describes it for an audit event's details."""

from collections.abc import Mapping
from typing import Any

from fieldteller.columns import Base

# The old and the new value, by column name.
Changes = dict[str, list[Any]]


def apply_changes(record: Base, values: Mapping[str, Any]) -> Changes:
    """Set `values` on `record`, and return those that differ."""
    changes = {
        name: [getattr(record, name), value]
        for name, value in values.items()
        if getattr(record, name) != value
    }
    for name in changes:
        setattr(record, name, values[name])
    return changes
