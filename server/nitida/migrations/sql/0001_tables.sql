CREATE TABLE workers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_user_id text NOT NULL UNIQUE DEFAULT gen_random_uuid()::text,
    display_name text NOT NULL,
    email text NOT NULL,
    locale text NOT NULL DEFAULT 'en',
    push_device_ids text[] NOT NULL DEFAULT '{}',
    active boolean NOT NULL DEFAULT true,
    CONSTRAINT workers_display_name_not_blank CHECK (display_name ~ '\S'),
    -- ASCII only: an invisible character or an accent gives an address that cannot be typed or
    -- delivered. "=?" would start an RFC 2047 encoded word in a header.
    CONSTRAINT workers_email_valid CHECK (
        email ~ '^ *[A-Za-z0-9!#$%&''*+/=?^_`{|}~.-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)* *$'
        AND email !~ '=\?'
    ),
    CONSTRAINT workers_locale_valid CHECK (locale IN ('fr', 'en', 'de', 'es', 'it', 'pt'))
);
CREATE UNIQUE INDEX workers_email_unique ON workers (lower(btrim(email)));

CREATE TABLE properties (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    address_line text NOT NULL,
    city text NOT NULL,
    postcode text NOT NULL,
    country char(2) NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    checkin_instructions text,
    linen_settings jsonb,
    CONSTRAINT properties_name_not_blank CHECK (name ~ '\S'),
    CONSTRAINT properties_country_valid CHECK (country ~ '^[A-Za-z]{2}$'),
    CONSTRAINT properties_lat_in_range CHECK (lat BETWEEN -90 AND 90),
    CONSTRAINT properties_lng_in_range CHECK (lng BETWEEN -180 AND 180),
    CONSTRAINT properties_linen_settings_valid CHECK (
        CASE jsonb_typeof(linen_settings)
            WHEN 'object' THEN
                linen_settings - '{beds,bedType,towelsPerGuest,extraNotes}'::text[] = '{}'
                AND (linen_settings -> 'beds')::text ~ '^(null|[0-9]{1,3})$'
                AND (linen_settings -> 'towelsPerGuest')::text ~ '^(null|[0-9]{1,3})$'
                AND jsonb_typeof(linen_settings -> 'bedType') IN ('null', 'string')
                AND jsonb_typeof(linen_settings -> 'extraNotes') IN ('null', 'string')
            ELSE linen_settings IS NULL OR linen_settings = 'null'
        END
    )
);

CREATE TABLE property_secrets (
    property_id uuid PRIMARY KEY REFERENCES properties ON DELETE CASCADE,
    access_code text NOT NULL,
    wifi_ssid text,
    wifi_password text,
    wifi_security text,
    CONSTRAINT property_secrets_access_code_not_blank CHECK (access_code ~ '\S'),
    CONSTRAINT property_secrets_wifi_security_valid CHECK (wifi_security IN ('WPA', 'WPA3', 'OPEN')),
    CONSTRAINT property_secrets_wifi_complete CHECK (
        wifi_ssid IS NULL
        OR wifi_ssid <> ''
            AND wifi_security IS NOT NULL
            AND (wifi_security = 'OPEN' OR coalesce(wifi_password, '') <> '')
    )
);

CREATE TABLE tasks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    property_id uuid NOT NULL REFERENCES properties,
    worker_id uuid NOT NULL REFERENCES workers,
    status text NOT NULL DEFAULT 'assigned',
    window_start timestamptz NOT NULL,
    window_end timestamptz NOT NULL,
    notes text,
    assigned_at timestamptz NOT NULL DEFAULT now(),
    accepted_at timestamptz,
    started_at timestamptz,
    completed_at timestamptz,
    updated_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT tasks_status_valid CHECK (
        status IN ('assigned', 'accepted', 'in_progress', 'completed')
    ),
    CONSTRAINT tasks_window_ordered CHECK (window_start < window_end),
    -- Infinite and BC values have no JSON representation that a phone can parse.
    CONSTRAINT tasks_times_in_range CHECK (
        least(window_start, assigned_at, accepted_at, started_at, completed_at) >= '2000-01-01Z'
        AND greatest(window_end, assigned_at, accepted_at, started_at, completed_at) < '2200-01-01Z'
    )
);
-- completed_at is null exactly while a task is unfinished, so these indexes reach the current tasks
-- without reading the history. The first one also orders the history pages.
CREATE INDEX tasks_worker_index ON tasks (worker_id, completed_at, id);
CREATE INDEX tasks_property_index ON tasks (property_id, completed_at);

CREATE TABLE task_photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    worker_id uuid NOT NULL REFERENCES workers,
    kind text NOT NULL,
    storage_path text NOT NULL,
    taken_at timestamptz NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    CONSTRAINT task_photos_kind_valid CHECK (kind IN ('before', 'after'))
);
CREATE INDEX task_photos_task_index ON task_photos (task_id);
CREATE INDEX task_photos_storage_path_index ON task_photos (storage_path);

-- No foreign keys: the audit trail outlives the task, the property and the worker.
CREATE TABLE access_grants (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    task_id uuid NOT NULL,
    worker_id uuid NOT NULL,
    property_id uuid,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    distance_m double precision NOT NULL,
    granted_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    active boolean NOT NULL DEFAULT true
);
CREATE INDEX access_grants_active_index ON access_grants (task_id) WHERE active;

CREATE TABLE task_cancellations (
    worker_id uuid NOT NULL,
    task_id uuid NOT NULL,
    cancelled_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (worker_id, task_id)
);

-- An outbox without foreign keys, so that a row locked during SMTP delivery blocks no task write.
CREATE TABLE assignment_emails (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    task_id uuid NOT NULL,
    worker_id uuid NOT NULL,
    next_attempt_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX assignment_emails_worker_index ON assignment_emails (worker_id);

CREATE TABLE orphaned_files (
    storage_path text PRIMARY KEY,
    detected_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    worker_id uuid NOT NULL REFERENCES workers ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    worker_id uuid NOT NULL REFERENCES workers ON DELETE CASCADE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_worker_index ON sign_in_codes (worker_id);

CREATE TABLE sign_in_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL,
    email text NOT NULL,
    client_key text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sign_in_attempts_email_index ON sign_in_attempts (email);
CREATE INDEX sign_in_attempts_client_index ON sign_in_attempts (client_key);
