"""Starts the production processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60
UNUSED_MAIL_SETTINGS = {"SMTP_HOST": "127.0.0.1", "MAIL_SENDER": "daymark@example.com"}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {timeout_seconds} s")
        time.sleep(0.05)
    return result


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def start_python_module(environ, *arguments, **options):
    """Start a process in its own process group, so that its workers can be killed with it."""
    return subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environ,
        start_new_session=True,
        **options,
    )


def start_gunicorn(environ, port, *arguments):
    process = start_python_module(
        environ, "gunicorn", *arguments, "--bind", f"127.0.0.1:{port}", "--graceful-timeout", "1"
    )
    wait_until(lambda: is_listening(port))
    return process


def start_api(environ, port):
    return start_gunicorn(environ, port, "wsgi:app", "--worker-class", "gthread", "--threads", "4")


def start_push(environ, port):
    return start_gunicorn(environ, port, "push_wsgi:app", "--worker-class", "gevent")


def start_worker(environ):
    return start_python_module(
        environ, "celery", "--quiet", "--app", "wsgi:celery", "worker", "--concurrency", "1"
    )


def stop_process(process):
    process.terminate()
    process.wait(TIMEOUT_SECONDS)
