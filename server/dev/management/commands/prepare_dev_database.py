from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from config.settings.connections import CONNECT_TIMEOUT_SECONDS
from dev.demo_league import create_demo_league
from dev.demo_league.logins import DEMO_LOGINS
from members.models import Member

MAINTENANCE_DATABASE = "postgres"


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, then creates, migrates and seeds the dev database."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--no-seed", action="store_true", help="Do not add the demo league.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        ensure_database_exists()
        call_command("migrate", interactive=False, verbosity=0)
        if not options["no_seed"] and not Member.objects.exists():
            create_demo_league()
        self.print_logins()

    def print_logins(self) -> None:
        phones = set(Member.objects.active().values_list("phone", flat=True))
        lines = [f"  {phone}  {role}" for role, phone in DEMO_LOGINS.items() if phone in phones]
        if lines:
            self.stdout.write("\n".join(["Demo logins:", *lines]))


# The messages below omit the URLs and the drivers' errors, which can contain a password.


def check_redis() -> None:
    try:
        with redis.Redis.from_url(
            settings.CELERY_BROKER_URL,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except (redis.RedisError, ValueError):
        raise CommandError("Cannot connect to Redis. Start it, or correct REDIS_URL.") from None


def ensure_database_exists() -> None:
    parameters = connection.get_connection_params()
    try:
        psycopg.connect(**parameters).close()
    except psycopg.Error:
        create_database(parameters)


def create_database(parameters: dict[str, Any]) -> None:
    name = parameters["dbname"]
    maintenance_parameters = {**parameters, "dbname": MAINTENANCE_DATABASE}
    try:
        maintenance_connection = psycopg.connect(**maintenance_parameters, autocommit=True)
    except psycopg.Error:
        raise CommandError(
            "Cannot connect to PostgreSQL. Start it, or correct DATABASE_URL."
        ) from None
    with maintenance_connection:
        try:
            maintenance_connection.execute(
                sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name))
            )
        except psycopg.Error as error:
            raise CommandError(
                f"Cannot open or create database {name} ({type(error).__name__}). "
                "Create it, or correct DATABASE_URL."
            ) from None
