import type { Backend } from '../../../dev/backend/backend';

/** Makes the test database record each status change, photo and report, in commit order for each task. */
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
  END $block$`);
}

export function readAuditLog({ backOffice }: Backend, taskId: string) {
  return backOffice.runQuery<{ event: string; recordId: string | null }>(
    'SELECT event, record_id FROM audit_log WHERE task_id = $1 ORDER BY index',
    [taskId],
  );
}
