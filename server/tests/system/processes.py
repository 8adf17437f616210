"""Child processes on loopback ports, each stopped by the context that started it."""

import os
import resource
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

from tests.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
MEMORY_CAP_BYTES = 512 * 2**20


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_for_port(port):
    def is_listening():
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    wait_until(is_listening)


def _cap_memory():
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))


def kill_process_group(process):
    if process.poll() is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def start_process(command, log_path, environment=None, *, is_memory_capped=True):
    """Run `command` in its own process group. The cap applies to each process in it."""
    with log_path.open("ab") as log:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log,
            stderr=log,
            start_new_session=True,
            preexec_fn=_cap_memory if is_memory_capped else None,
        )
    try:
        yield process
    finally:
        kill_process_group(process)


def build_module_command(module_name, *arguments):
    return [sys.executable, "-m", module_name, *map(str, arguments)]
