import type { Backend } from '../../../dev/backend/backend';

/** Makes the test database record each status change, photo and report in commit order, and the last tick of each item. */
export async function installAuditLog({ backOffice }: Backend) {
  await backOffice.runQuery(`DO $block$ BEGIN
    CREATE TABLE audit_log (index serial, task_id uuid, event text, record_id uuid);
    CREATE INDEX ON audit_log (task_id);

    CREATE FUNCTION audit_status() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO audit_log (task_id, event) VALUES (NEW.id, NEW.status);
      RETURN NULL;
    END $$;
    CREATE TRIGGER audit_status AFTER UPDATE ON tasks FOR EACH ROW
      WHEN (OLD.status IS DISTINCT FROM NEW.status) EXECUTE FUNCTION audit_status();

    CREATE FUNCTION audit_insert() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO audit_log (task_id, event, record_id) VALUES (NEW.task_id, TG_ARGV[0], NEW.id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER audit_insert AFTER INSERT ON task_photos FOR EACH ROW EXECUTE FUNCTION audit_insert('photo');
    CREATE TRIGGER audit_insert AFTER INSERT ON problem_reports FOR EACH ROW EXECUTE FUNCTION audit_insert('report');

    CREATE TABLE last_ticks (task_id uuid, item_id uuid, checked boolean, PRIMARY KEY (task_id, item_id));
    CREATE FUNCTION audit_tick() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO last_ticks
        VALUES (coalesce(NEW.task_id, OLD.task_id), coalesce(NEW.item_id, OLD.item_id), TG_OP = 'INSERT')
        ON CONFLICT (task_id, item_id) DO UPDATE SET checked = excluded.checked;
      RETURN NULL;
    END $$;
    -- The depth excludes the deletions that a cancellation or a reassignment causes.
    CREATE TRIGGER audit_tick AFTER INSERT OR DELETE ON checklist_ticks FOR EACH ROW
      WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION audit_tick();
  END $block$`);
}

export function readAuditLog({ backOffice }: Backend, taskId: string) {
  return backOffice.runQuery<{ event: string; recordId: string | null }>(
    'SELECT event, record_id FROM audit_log WHERE task_id = $1 ORDER BY index',
    [taskId],
  );
}

export async function readLastTick(
  { backOffice }: Backend,
  taskId: string,
  itemId: string,
) {
  const [row] = await backOffice.runQuery<{ checked: boolean }>(
    'SELECT checked FROM last_ticks WHERE task_id = $1 AND item_id = $2',
    [taskId, itemId],
  );
  return row?.checked ?? false;
}
