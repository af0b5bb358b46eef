from typing import Any

from django.db.backends.postgresql import base
from psycopg import Connection, OperationalError
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    """Replaces every pooled connection as soon as one is found broken, as after a restart.

    CONN_HEALTH_CHECKS discards them one at a time with exponential backoff, which exceeds the
    pool's timeout and fails several requests.
    """

    # A property of the base class that django-stubs omits.
    pool: ConnectionPool | None

    def get_new_connection(self, conn_params: dict[str, Any]) -> Connection[Any]:
        connection: Connection[Any] = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            connection = super().get_new_connection(conn_params)
        return connection
