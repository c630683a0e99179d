"""The API fuzzer starts from the access matrix's scenario."""

from tests.access_matrix.test_access_matrix import restore_snapshot, scenario

__all__ = ["restore_snapshot", "scenario"]
