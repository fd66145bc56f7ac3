import os
import socket
import subprocess
import sys

import pytest
from django.core.management import call_command

from dev.management.commands import prepare_dev_database
from members.models import Member


@pytest.fixture
def run_command(db, monkeypatch, capsys):
    """Runs the command on the test database and returns its output."""
    monkeypatch.setattr(prepare_dev_database, "check_redis", lambda: None)

    def run_with_arguments(*arguments):
        call_command(prepare_dev_database.Command(), *arguments)
        return capsys.readouterr().out

    return run_with_arguments


@pytest.fixture
def closed_port():
    """A port that is bound but not listening, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_empty_database_is_seeded_and_logins_are_printed(run_command):
    assert "+13035550142  Admin (Maya Ortiz)" in run_command()


def test_no_seed_leaves_database_empty(run_command):
    assert run_command("--no-seed") == ""
    assert not Member.objects.exists()


def test_database_with_members_is_not_seeded(run_command, member):
    run_command()

    assert Member.objects.get() == member


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")])
def test_unreachable_server_gets_one_line_naming_variable(settings, closed_port, name, scheme):
    url = f"{scheme}://user:hunter2@127.0.0.1:{closed_port}/0"

    result = subprocess.run(
        [sys.executable, "manage.py", "prepare_dev_database", "--settings=dev.settings"],
        cwd=settings.BASE_DIR,
        env={**os.environ, name: url},
        capture_output=True,
        text=True,
    )

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert name in line
    assert "hunter2" not in line
