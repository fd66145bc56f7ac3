from django.db import InterfaceError, OperationalError, connection

DATABASE_ERRORS = (OperationalError, InterfaceError)


def release_database_connection() -> None:
    """Returns this thread's connection to the pool before a slow call to another service.

    The next query takes a new one. An open transaction keeps its connection.
    """
    if not connection.in_atomic_block:
        connection.close()


def replace_broken_connections() -> None:
    """Checks all idle pooled connections at once, as a database restart breaks them all.

    On its own the pool finds them one by one, with a growing delay that fails several requests.
    """
    connection.pool.check()  # type: ignore[attr-defined]
