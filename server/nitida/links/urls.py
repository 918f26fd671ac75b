from uuid import UUID

from nitida.settings import Settings


def build_task_url(settings: Settings, task_id: UUID) -> str:
    """Build the web link for an e-mail. Mail apps do not open custom schemes."""
    return f"{str(settings.public_url).rstrip('/')}/open/tasks/{task_id}"


def build_app_url(task_id: UUID) -> str:
    return f"nitida://tasks/{task_id}"
