from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_in_parallel(calls):
    """Starts all `calls` at once, each on its own connection, and returns their results in order.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        try:
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
