-- The property's current checklist as it applies to one task.
CREATE FUNCTION get_live_checklist(task_id uuid, property_id uuid, required_item_ids uuid[])
RETURNS TABLE (
    item_id uuid,
    section text,
    text text,
    display_index integer,
    required boolean,
    reference_photo_digest text,
    checked_at timestamptz
)
LANGUAGE sql STABLE AS $$
    SELECT
        item.id,
        item.section,
        item.text,
        row_number() OVER (ORDER BY item.sort_order, item.created_at, item.id)::integer,
        item.required AND (required_item_ids IS NULL OR item.id = ANY (required_item_ids)),
        item.reference_photo_digest,
        tick.checked_at
    FROM checklist_items AS item
    LEFT JOIN checklist_ticks AS tick
        ON tick.task_id = get_live_checklist.task_id AND tick.item_id = item.id
    WHERE item.property_id = get_live_checklist.property_id
$$;

-- Triggers of one table fire in name order, so this one sees the status that normalize_task set.
CREATE FUNCTION set_required_item_ids() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.status IN ('assigned', 'accepted') THEN
        NEW.required_item_ids := NULL;
    ELSIF NEW.status = 'in_progress' AND NEW.required_item_ids IS NULL THEN
        NEW.required_item_ids := ARRAY(
            SELECT id FROM checklist_items WHERE property_id = NEW.property_id AND required
        );
    END IF;
    RETURN NEW;
END
$$;
CREATE TRIGGER set_required_item_ids BEFORE INSERT OR UPDATE ON tasks
FOR EACH ROW EXECUTE FUNCTION set_required_item_ids();

CREATE FUNCTION update_task_checklist() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM completed_checklist_items WHERE task_id = NEW.id;
    IF NEW.status = 'completed' THEN
        INSERT INTO completed_checklist_items
            (task_id, item_id, section, text, display_index, required, checked_at)
        SELECT NEW.id, item_id, section, text, display_index, required, checked_at
        FROM get_live_checklist(NEW.id, NEW.property_id, NEW.required_item_ids);
    ELSIF NEW.status = 'assigned' THEN
        DELETE FROM checklist_ticks WHERE task_id = NEW.id;
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER update_task_checklist AFTER UPDATE ON tasks
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION update_task_checklist();

CREATE FUNCTION record_former_assignment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO former_assignments (task_id, worker_id, property_id)
    VALUES (OLD.id, OLD.worker_id, OLD.property_id)
    ON CONFLICT (task_id, worker_id) DO UPDATE SET property_id = OLD.property_id, ended_at = now();
    RETURN NULL;
END
$$;
CREATE TRIGGER record_former_assignment_on_update AFTER UPDATE ON tasks
FOR EACH ROW WHEN (NEW.worker_id <> OLD.worker_id) EXECUTE FUNCTION record_former_assignment();
CREATE TRIGGER record_former_assignment_on_delete AFTER DELETE ON tasks
FOR EACH ROW EXECUTE FUNCTION record_former_assignment();

CREATE FUNCTION publish_checklist_item_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM notify_worker(worker_id, 'task_updated', id)
    FROM tasks
    WHERE property_id IN (OLD.property_id, NEW.property_id) AND completed_at IS NULL;
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_checklist_item_write AFTER INSERT OR UPDATE OR DELETE ON checklist_items
FOR EACH ROW EXECUTE FUNCTION publish_checklist_item_write();

CREATE TRIGGER publish_checklist_tick_write AFTER INSERT OR UPDATE OR DELETE ON checklist_ticks
FOR EACH ROW EXECUTE FUNCTION publish_task_child_write();

CREATE TRIGGER publish_problem_report_write AFTER INSERT OR UPDATE OR DELETE ON problem_reports
FOR EACH ROW EXECUTE FUNCTION publish_task_child_write();

CREATE FUNCTION publish_report_photo_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM notify_worker(task.worker_id, 'task_updated', task.id)
    FROM problem_reports AS report
    JOIN tasks AS task ON task.id = report.task_id AND task.worker_id = report.worker_id
    WHERE report.id IN (OLD.report_id, NEW.report_id) AND is_task_synced(task.completed_at);
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_report_photo_write AFTER INSERT OR UPDATE OR DELETE ON report_photos
FOR EACH ROW EXECUTE FUNCTION publish_report_photo_write();
