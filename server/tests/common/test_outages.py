import psycopg
import pytest
from django.db import connection

from common.database import replace_broken_connections
from tests.accounts.helpers import post_verify, receive_code


@pytest.fixture(params=["refusing", "hung"])
def unavailable_redis(request, transactional_db, stop_redis, unresponsive_port):
    stop_redis(unresponsive_port if request.param == "hung" else None)


def test_health_returns_200(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_returns_503_without_database(anonymous_client, unavailable_database):
    assert anonymous_client.get("/health").status_code == 503


def test_authenticated_request_returns_503_without_database(member_client, unavailable_database):
    assert member_client.get("/me").status_code == 503


@pytest.mark.django_db(transaction=True)
def test_request_succeeds_after_server_ends_every_connection(anonymous_client):
    parameters = connection.get_connection_params()
    connection.close()
    with psycopg.connect(**parameters) as other_connection:
        other_connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )

    replace_broken_connections()

    assert anonymous_client.get("/health").status_code == 200


def test_sign_in_succeeds_without_redis(member, unavailable_redis):
    assert post_verify(member.phone, receive_code(member)).status_code == 200


def test_write_that_publishes_a_change_succeeds_without_redis(member_client, unavailable_redis):
    assert member_client.patch("/me", {"name": "Maya Ortiz"}).status_code == 200


def test_sign_out_succeeds_without_redis(member_client, unavailable_redis):
    assert member_client.post("/auth/sign-out").status_code == 204
