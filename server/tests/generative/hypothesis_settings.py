"""GENERATIVE_DEPTH=10 runs ten times as many examples. Every run is seeded."""

import os

from hypothesis import HealthCheck, Phase, settings

DEPTH = int(os.environ.get("GENERATIVE_DEPTH", "1"))


def build_settings(*, example_count, **options):
    return settings(
        max_examples=example_count * DEPTH,
        derandomize=True,
        deadline=None,
        # Shrinking replays hundreds of requests, so a failure is reported as it was generated.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
        **options,
    )
