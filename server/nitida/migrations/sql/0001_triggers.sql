-- Trigger functions that touch other tables are SECURITY DEFINER, so the back-office role needs no
-- privilege on the server's own tables.

CREATE FUNCTION is_task_synced(completed_at timestamptz) RETURNS boolean
LANGUAGE sql STABLE AS $$
    SELECT completed_at IS NULL OR completed_at > now() - interval '7 days'
$$;

-- PostgreSQL delivers at commit, and merges equal payloads within a transaction.
CREATE FUNCTION notify_worker(worker_id uuid, event_type text, task_id uuid) RETURNS void
LANGUAGE sql AS $$
    SELECT pg_notify(
        'nitida_events',
        json_build_object('workerId', worker_id, 'type', event_type, 'taskId', task_id)::text
    )
$$;

CREATE FUNCTION notify_property_workers(changed_property_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_worker(worker_id, 'task_updated', id)
    FROM tasks
    WHERE property_id = changed_property_id AND is_task_synced(completed_at);
END
$$;

-- Keeps the times consistent with the status, whichever system writes the row.
CREATE FUNCTION normalize_task() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND NEW.worker_id <> OLD.worker_id
        AND NOT (OLD.status = 'completed' AND NEW.status = 'completed') THEN
        NEW.status := 'assigned';
    END IF;
    IF TG_OP = 'UPDATE' AND NEW.status = 'assigned'
        AND (NEW.worker_id <> OLD.worker_id OR OLD.status <> 'assigned') THEN
        NEW.assigned_at := now();
    END IF;

    NEW.completed_at := CASE WHEN NEW.status = 'completed'
        THEN coalesce(NEW.completed_at, OLD.completed_at, now()) END;
    NEW.started_at := CASE WHEN NEW.status IN ('in_progress', 'completed')
        THEN coalesce(NEW.started_at, OLD.started_at, NEW.completed_at, now()) END;
    NEW.accepted_at := CASE WHEN NEW.status <> 'assigned'
        THEN coalesce(NEW.accepted_at, OLD.accepted_at, NEW.started_at, now()) END;
    NEW.assigned_at := least(NEW.assigned_at, NEW.accepted_at);

    IF NEW IS DISTINCT FROM OLD THEN
        NEW.updated_at := clock_timestamp();
    END IF;
    RETURN NEW;
END
$$;
CREATE TRIGGER normalize_task BEFORE INSERT OR UPDATE ON tasks
FOR EACH ROW EXECUTE FUNCTION normalize_task();

CREATE FUNCTION publish_task_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    has_new_worker boolean := NEW.worker_id IS DISTINCT FROM OLD.worker_id;
BEGIN
    IF TG_OP = 'UPDATE' AND is_task_synced(OLD.completed_at) AND has_new_worker THEN
        PERFORM notify_worker(OLD.worker_id, 'task_updated', OLD.id);
    END IF;

    IF NEW.status = 'assigned' AND (has_new_worker OR OLD.status <> 'assigned') THEN
        INSERT INTO assignment_emails (task_id, worker_id) VALUES (NEW.id, NEW.worker_id);
        PERFORM notify_worker(NEW.worker_id, 'task_assigned', NEW.id);
    ELSIF is_task_synced(NEW.completed_at) OR TG_OP = 'UPDATE' AND is_task_synced(OLD.completed_at) THEN
        PERFORM notify_worker(NEW.worker_id, 'task_updated', NEW.id);
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_task_insert AFTER INSERT ON tasks
FOR EACH ROW EXECUTE FUNCTION publish_task_write();
CREATE TRIGGER publish_task_update AFTER UPDATE ON tasks
FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD) EXECUTE FUNCTION publish_task_write();

CREATE FUNCTION publish_task_cancellation() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO task_cancellations (worker_id, task_id) VALUES (OLD.worker_id, OLD.id)
    ON CONFLICT (worker_id, task_id) DO UPDATE SET cancelled_at = now();
    PERFORM notify_worker(OLD.worker_id, 'task_cancelled', OLD.id);
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_task_cancellation AFTER DELETE ON tasks
FOR EACH ROW WHEN (is_task_synced(OLD.completed_at)) EXECUTE FUNCTION publish_task_cancellation();

CREATE FUNCTION end_access_grants() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE access_grants
    SET active = false, expires_at = least(expires_at, clock_timestamp())
    WHERE task_id = OLD.id AND active;
    RETURN NULL;
END
$$;
CREATE TRIGGER end_access_grants_on_update AFTER UPDATE ON tasks
FOR EACH ROW WHEN (
    NEW.status IN ('assigned', 'completed') AND NEW.status <> OLD.status
    OR NEW.property_id <> OLD.property_id
) EXECUTE FUNCTION end_access_grants();
CREATE TRIGGER end_access_grants_on_delete AFTER DELETE ON tasks
FOR EACH ROW EXECUTE FUNCTION end_access_grants();

CREATE FUNCTION normalize_property() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    NEW.country := upper(NEW.country COLLATE "C");
    RETURN NEW;
END
$$;
CREATE TRIGGER normalize_property BEFORE INSERT OR UPDATE ON properties
FOR EACH ROW EXECUTE FUNCTION normalize_property();

CREATE FUNCTION publish_property_update() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM notify_property_workers(NEW.id);
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_property_update AFTER UPDATE ON properties
FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD) EXECUTE FUNCTION publish_property_update();

-- For any table with a task_id column whose rows are part of the task's JSON.
CREATE FUNCTION publish_task_child_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM notify_worker(worker_id, 'task_updated', id)
    FROM tasks
    WHERE id IN (OLD.task_id, NEW.task_id) AND is_task_synced(completed_at);
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_task_photo_write AFTER INSERT OR UPDATE OR DELETE ON task_photos
FOR EACH ROW EXECUTE FUNCTION publish_task_child_write();

CREATE FUNCTION publish_worker_deactivation() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'nitida_events', json_build_object('workerId', OLD.id, 'type', 'access_revoked')::text
    );
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_worker_deactivation AFTER UPDATE ON workers
FOR EACH ROW WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION publish_worker_deactivation();

-- The previous address can belong to someone else. The codes go first: that waits for a sign-in
-- in progress, whose session the second statement then sees.
CREATE FUNCTION revoke_worker_credentials() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM sign_in_codes WHERE worker_id = OLD.id;
    DELETE FROM auth_sessions WHERE worker_id = OLD.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER revoke_worker_credentials AFTER UPDATE ON workers
FOR EACH ROW WHEN (lower(btrim(NEW.email)) <> lower(btrim(OLD.email)))
EXECUTE FUNCTION revoke_worker_credentials();

CREATE FUNCTION publish_session_end() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'nitida_events',
        json_build_object('workerId', OLD.worker_id, 'type', 'access_revoked', 'sessionId', OLD.id)::text
    );
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_session_end AFTER DELETE ON auth_sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_end();
