import os
import signal
import socket
import subprocess
import sys
import time

from django.conf import settings

LOOPBACK = "127.0.0.1"
TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_result, description):
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}.")
        time.sleep(0.05)
    return result


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


class BackgroundProcess:
    """A process, in its own process group, that logs to `log_path`. `options` go to Popen."""

    def __init__(self, command, log_path, **options):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                command,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **options,
            )

    def read_log(self):
        return self.log_path.read_text()

    def wait_for_log(self, text, count=1):
        def has_text():
            assert self.process.poll() is None, f"The process exited:\n{self.read_log()}"
            return self.read_log().count(text) >= count

        wait_until(has_text, f"{text!r} in {self.log_path}")

    def kill(self, signal_number=signal.SIGKILL):
        """Send the signal to the process group, and wait for the process to exit."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal_number)
            self.process.wait()
