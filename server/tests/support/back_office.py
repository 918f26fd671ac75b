from datetime import timedelta
from uuid import uuid4

import psycopg
from psycopg.rows import namedtuple_row

from nitida.auth.tokens import Identity, encode_token
from nitida.clock import get_utc_now

PROPERTY_LAT = 48.8566
PROPERTY_LNG = 2.3522


class BackOffice:
    """Writes the database with plain SQL, as the company's own system does."""

    def __init__(self, database_url):
        self.connection = psycopg.connect(database_url, autocommit=True, row_factory=namedtuple_row)

    def close(self):
        self.connection.close()

    def execute(self, statement, *parameters):
        return self.connection.execute(statement, parameters or None)

    def insert_row(self, table, **values):
        placeholders = ", ".join(["%s"] * len(values))
        statement = f"INSERT INTO {table} ({', '.join(values)}) VALUES ({placeholders}) RETURNING *"
        return self.execute(statement, *values.values()).fetchone()

    def update_row(self, table, row_id, **values):
        assignments = ", ".join(f"{column} = %s" for column in values)
        statement = f"UPDATE {table} SET {assignments} WHERE id = %s RETURNING *"
        return self.execute(statement, *values.values(), row_id).fetchone()

    def delete_row(self, table, row_id):
        self.execute(f"DELETE FROM {table} WHERE id = %s", row_id)

    def select_rows(self, table, **filters):
        conditions = " AND ".join(f"{column} = %s" for column in filters) or "true"
        return self.execute(
            f"SELECT * FROM {table} WHERE {conditions}", *filters.values()
        ).fetchall()

    def select_row(self, table, **filters):
        [row] = self.select_rows(table, **filters)
        return row

    def insert_worker(self, **values):
        defaults = {"display_name": "Ana Costa", "email": f"{uuid4().hex}@example.com"}
        return self.insert_row("workers", **defaults | values)

    def insert_property(self, **values):
        defaults = {
            "name": "Loft Marais",
            "address_line": "12 rue des Archives",
            "city": "Paris",
            "postcode": "75004",
            "country": "FR",
            "lat": PROPERTY_LAT,
            "lng": PROPERTY_LNG,
        }
        return self.insert_row("properties", **defaults | values)

    def insert_task(self, **values):
        window_start = values.get("window_start", get_utc_now())
        defaults = {"window_start": window_start, "window_end": window_start + timedelta(hours=3)}
        return self.insert_row("tasks", **defaults | values)

    def insert_checklist_item(self, **values):
        defaults = {"section": "Kitchen", "text": "Empty the fridge"}
        return self.insert_row("checklist_items", **defaults | values)

    def create_token(self, worker, settings):
        """Insert a session for the worker, and return its token."""
        expires_at = get_utc_now() + timedelta(days=1)
        session = self.insert_row("auth_sessions", worker_id=worker.id, expires_at=expires_at)
        return encode_token(Identity(worker.id, session.id), settings, expires_at=expires_at)
