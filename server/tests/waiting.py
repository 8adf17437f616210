"""Polling for a result that another thread or process produces."""

import time

TIMEOUT_SECONDS = 90


def wait_until(get_result):
    """Return the first truthy value of `get_result()`, or fail after TIMEOUT_SECONDS."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {TIMEOUT_SECONDS} seconds."
        time.sleep(0.05)
    return result
