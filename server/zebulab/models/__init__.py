"""Importing this package registers every table in Base.metadata."""

from zebulab.models import (
    accounts,
    businesses,
    catalogue,
    files,
    news,
    notifications,
    orders,
    reports,
    samples,
    search,
)

__all__ = [
    "accounts",
    "businesses",
    "catalogue",
    "files",
    "news",
    "notifications",
    "orders",
    "reports",
    "samples",
    "search",
]
