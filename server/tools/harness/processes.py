import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path

import psutil

from tools.harness.client import LOOPBACK_HOST

DEFAULT_TIMEOUT_SEC = 90
POLL_INTERVAL_SEC = 0.05
MEBIBYTE = 1024 * 1024


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


def wait_until(condition: Callable[[], object], description: str) -> None:
    """Poll `condition` until it is true. A refused or dropped connection counts as false."""
    deadline = time.monotonic() + DEFAULT_TIMEOUT_SEC
    while time.monotonic() < deadline:
        with suppress(ConnectionError):
            if condition():
                return
        time.sleep(POLL_INTERVAL_SEC)
    raise TimeoutError(f"Timed out after {DEFAULT_TIMEOUT_SEC} s waiting until {description}")


def _is_alive(process: psutil.Process) -> bool:
    try:
        return process.status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


class ManagedProcess:
    """A child process that can be killed and started again. Its output is appended to `log_path`."""

    def __init__(
        self,
        command: Sequence[str | Path],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self.log_path = log_path
        self._command = command
        self._environment = {**os.environ, **(environment or {})}
        self._user = user
        self.start()

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = psutil.Popen(
                self._command,
                cwd=self.log_path.parent,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                user=self._user,
            )

    def send_signal(self, signal_number: signal.Signals) -> None:
        self._process.send_signal(signal_number)

    def wait_for_exit(self) -> int | None:
        return self._process.wait(DEFAULT_TIMEOUT_SEC)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants, as the failure of their host would."""
        if not self._process.is_running():
            return
        # A suspended parent cannot start a child between the listing and the kill.
        self._process.suspend()
        children = self._process.children(recursive=True)
        for child in children:
            with suppress(psutil.NoSuchProcess):
                child.kill()
        # PostgreSQL refuses to restart while a child of its previous run holds the shared memory.
        wait_until(lambda: not any(map(_is_alive, children)), "the child processes have died")
        self._process.kill()
        self.wait_for_exit()

    def terminate(self) -> None:
        if self._process.is_running():
            self.send_signal(signal.SIGTERM)
            self.wait_for_exit()

    def get_resident_mib(self) -> float:
        return self._process.memory_info().rss / MEBIBYTE

    def get_cpu_sec(self) -> float:
        cpu_times = self._process.cpu_times()
        return cpu_times.user + cpu_times.system
