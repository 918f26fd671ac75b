DROP FUNCTION
    publish_report_photo_write, publish_checklist_item_write, record_former_assignment,
    update_task_checklist, set_required_item_ids, get_live_checklist
CASCADE;

DROP TABLE
    report_emails, report_photos, problem_reports, former_assignments, completed_checklist_items,
    checklist_ticks, checklist_items;

ALTER TABLE tasks DROP COLUMN required_item_ids, DROP COLUMN guest_count, DROP COLUMN next_arrival_at;
