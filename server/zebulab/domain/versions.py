"""Optimistic concurrency for content that an editor loads and saves whole."""

from uuid import NAMESPACE_OID, UUID, uuid5

from pydantic import BaseModel


def compute_version(content: BaseModel) -> UUID:
    """Hash every field but `version`, so that the version changes exactly when the content does."""
    return uuid5(NAMESPACE_OID, content.model_dump_json(exclude={"version"}))


def is_stale_save(*, version: UUID | None, stored_version: UUID, content: BaseModel) -> bool:
    """Return whether saving `content`, an edit of `version`, would undo a later change.

    A `version` of None skips the check. A retry of a save that succeeded undoes nothing.
    """
    return version is not None and stored_version not in (version, compute_version(content))
