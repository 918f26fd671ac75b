ALTER TABLE tasks
    ADD COLUMN next_arrival_at timestamptz,
    ADD COLUMN guest_count integer,
    -- The checklist items that can block completion. Fixed at Start, and null before it.
    ADD COLUMN required_item_ids uuid[],
    ADD CONSTRAINT tasks_next_arrival_in_range CHECK (
        next_arrival_at >= '2000-01-01Z' AND next_arrival_at < '2200-01-01Z'
    ),
    ADD CONSTRAINT tasks_guest_count_in_range CHECK (guest_count BETWEEN 0 AND 999);

-- A task that is already in progress was started without a checklist.
UPDATE tasks SET required_item_ids = '{}' WHERE status = 'in_progress';

CREATE TABLE checklist_items (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    section text NOT NULL,
    text text NOT NULL,
    sort_order integer NOT NULL DEFAULT 0,
    required boolean NOT NULL DEFAULT false,
    reference_photo bytea,
    reference_photo_digest text GENERATED ALWAYS AS (encode(sha256(reference_photo), 'hex')) STORED,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CONSTRAINT checklist_items_section_not_blank CHECK (section ~ '\S'),
    CONSTRAINT checklist_items_text_not_blank CHECK (text ~ '\S'),
    CONSTRAINT checklist_items_reference_photo_size CHECK (length(reference_photo) <= 20971520),
    -- The file signatures of JPEG, PNG and WebP.
    CONSTRAINT checklist_items_reference_photo_format CHECK (
        encode(substring(reference_photo FOR 12), 'hex') ~ '^(ffd8ff|89504e47|52494646.{8}57454250)'
    )
);
CREATE INDEX checklist_items_property_index ON checklist_items (property_id);

-- item_id has no foreign key, so a tick never waits for, or deadlocks with, a checklist edit.
CREATE TABLE checklist_ticks (
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    item_id uuid NOT NULL,
    checked_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (task_id, item_id)
);

CREATE TABLE completed_checklist_items (
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    item_id uuid NOT NULL,
    section text NOT NULL,
    text text NOT NULL,
    display_index integer NOT NULL,
    required boolean NOT NULL,
    checked_at timestamptz,
    PRIMARY KEY (task_id, item_id)
);

-- Lets a worker deliver a queued report after the task was reassigned or deleted.
CREATE TABLE former_assignments (
    task_id uuid NOT NULL,
    worker_id uuid NOT NULL,
    property_id uuid NOT NULL,
    ended_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (task_id, worker_id)
);

-- task_id and property_id have no foreign key: a report outlives both.
CREATE TABLE problem_reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    task_id uuid NOT NULL,
    property_id uuid NOT NULL,
    worker_id uuid NOT NULL REFERENCES workers,
    category text NOT NULL,
    description text NOT NULL DEFAULT '',
    urgent boolean NOT NULL DEFAULT false,
    photo_count integer NOT NULL DEFAULT 0,
    reported_at timestamptz NOT NULL DEFAULT now(),
    received_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT problem_reports_category_valid CHECK (
        category IN (
            'damage', 'needs_repair', 'supplies_low', 'left_by_guest', 'cannot_get_in', 'other'
        )
    )
);
CREATE INDEX problem_reports_task_index ON problem_reports (task_id);

CREATE TABLE report_photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    report_id uuid NOT NULL REFERENCES problem_reports ON DELETE CASCADE,
    storage_path text NOT NULL,
    taken_at timestamptz NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL
);
CREATE INDEX report_photos_report_index ON report_photos (report_id);
CREATE INDEX report_photos_storage_path_index ON report_photos (storage_path);

-- An outbox apart from problem_reports, so that SMTP delivery blocks no photo upload.
CREATE TABLE report_emails (
    report_id uuid PRIMARY KEY REFERENCES problem_reports ON DELETE CASCADE,
    next_attempt_at timestamptz NOT NULL DEFAULT now()
);
