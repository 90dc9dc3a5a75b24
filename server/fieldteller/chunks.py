from collections.abc import Iterator, Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_into_chunks(items: Sequence[ItemT], chunk_size: int) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + chunk_size] for start in range(0, len(items), chunk_size))
