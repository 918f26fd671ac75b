DROP TABLE
    sign_in_attempts, sign_in_codes, auth_sessions, orphaned_files, assignment_emails,
    task_cancellations, access_grants, task_photos, tasks, property_secrets, properties, workers;

DROP FUNCTION
    publish_session_end, publish_worker_deactivation, publish_task_child_write,
    publish_property_update, end_access_grants, publish_task_cancellation, publish_task_write,
    revoke_worker_credentials, normalize_property, normalize_task, notify_property_workers,
    notify_worker, is_task_synced;
