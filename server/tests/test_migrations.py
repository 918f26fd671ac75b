from uuid import uuid4

import pytest

from nitida.clock import get_utc_now
from nitida.enums import TaskStatus
from tests.support.databases import create_database, run_alembic


@pytest.fixture
def database_url(exit_stack):
    return exit_stack.enter_context(create_database())


def test_models_match_the_migrations(template_url):
    assert "No new upgrade operations detected" in run_alembic(template_url, "check")


def test_downgrade_removes_every_table_and_function(template_url, connect_back_office, exit_stack):
    database_url = exit_stack.enter_context(create_database(template_url))

    run_alembic(database_url, "downgrade", "base")

    names = connect_back_office(database_url).execute("""
        SELECT tablename FROM pg_tables WHERE schemaname = 'public'
        UNION ALL SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
    """)
    assert names.fetchall() == [("alembic_version",)]


def test_work_begun_before_the_checklist_migration_survives_it(
    database_url, connect_back_office, start_server, sign_in
):
    run_alembic(database_url, "upgrade", "0001")
    back_office = connect_back_office(database_url)
    worker, site = back_office.insert_worker(), back_office.insert_property()
    tasks = {
        status: back_office.insert_task(
            worker_id=worker.id, property_id=site.id, status=status.value
        )
        for status in TaskStatus
    }
    started_task = tasks[TaskStatus.IN_PROGRESS]
    for kind in ("before", "after"):
        back_office.insert_row(
            "task_photos",
            task_id=started_task.id,
            worker_id=worker.id,
            kind=kind,
            storage_path=f"{uuid4().hex}.jpg",
            taken_at=get_utc_now(),
            width=4,
            height=3,
        )

    run_alembic(database_url, "upgrade", "head")
    back_office.insert_checklist_item(property_id=site.id, required=True)

    phone = sign_in(worker, back_office, server=start_server(database_url=database_url))
    statuses = {task["id"]: task["status"] for task in phone.sync_tasks()["tasks"]}
    assert statuses == {str(task.id): task.status for task in tasks.values()}
    assert phone.get_task(tasks[TaskStatus.COMPLETED].id)["checklist"] == []
    assert phone.post_transition(started_task.id, "complete").status_code == 200


def test_database_can_have_another_default_schema(
    database_url, connect_back_office, start_server, sign_in
):
    back_office = connect_back_office(database_url)
    back_office.execute("CREATE SCHEMA company CREATE TABLE tasks (title text)")
    database_name = back_office.connection.info.dbname
    back_office.execute(f"ALTER DATABASE {database_name} SET search_path = company, public")

    run_alembic(database_url, "upgrade", "head")

    worker, site = back_office.insert_worker(), back_office.insert_property()
    task = back_office.insert_task(worker_id=worker.id, property_id=site.id)
    phone = sign_in(worker, back_office, server=start_server(database_url=database_url))
    assert phone.post_transition(task.id, "accept").status_code == 200
