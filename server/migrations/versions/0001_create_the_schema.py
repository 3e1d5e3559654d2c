"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "checklist_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_templates")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("employee", "admin", name="role"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_is_lower_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        "ix_users_name_id", "users", [sa.literal_column("lower(name)"), "id"], unique=False
    )
    op.create_table(
        "account_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose", sa.Enum("invitation", "password_reset", name="linkpurpose"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("is_undeliverable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_account_links_invited_by")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_links")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_account_links_code_hash")),
    )
    op.create_index(op.f("ix_account_links_user_id"), "account_links", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("os_version", sa.Text(), nullable=True),
        sa.Column("app_version", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "checklist_template_versions",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["checklist_templates.id"],
            name=op.f("fk_checklist_template_versions_template_id"),
        ),
        sa.PrimaryKeyConstraint(
            "template_id", "version", name=op.f("pk_checklist_template_versions")
        ),
    )
    op.create_table(
        "daily_distances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("distance_m", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("ping_count", sa.Integer(), nullable=False),
        sa.Column("measured_ping_count", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("is_purged", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_distances_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_daily_distances")),
    )
    op.create_index("ix_daily_distances_date", "daily_distances", ["date"], unique=False)
    op.create_table(
        "location_pings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_pings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "recorded_at", name=op.f("pk_location_pings")),
    )
    op.create_table(
        "office_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_office_logs_end_after_start")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_office_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_office_logs")),
    )
    op.create_index(
        op.f("ix_office_logs_starts_at_id"), "office_logs", ["starts_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_office_logs_user_id_starts_at"),
        "office_logs",
        ["user_id", "starts_at"],
        unique=False,
    )
    op.create_table(
        "organization",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("working_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("work_start", sa.Time(), nullable=False),
        sa.Column("work_end", sa.Time(), nullable=False),
        sa.Column("ping_retention_days", sa.Integer(), nullable=False),
        sa.Column("default_template_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_organization_has_one_row")),
        sa.CheckConstraint(
            "ping_retention_days > 0", name=op.f("ck_organization_retention_is_positive")
        ),
        sa.ForeignKeyConstraint(
            ["default_template_id"],
            ["checklist_templates.id"],
            name=op.f("fk_organization_default_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organization")),
    )
    op.create_table(
        "personal_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_personal_tasks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_personal_tasks")),
    )
    op.create_index(
        op.f("ix_personal_tasks_user_id_completed_at_id"),
        "personal_tasks",
        ["user_id", "completed_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content_digest", sa.Text(), nullable=False),
        sa.Column("is_referenced", sa.Boolean(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_photos_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        "ix_photos_unreferenced",
        "photos",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_referenced"),
    )
    op.create_table(
        "sharing_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum("paused", "permission_needed", "signed_out", name="endreason"),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(ended_at IS NULL) = (end_reason IS NULL)",
            name=op.f("ck_sharing_periods_end_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sharing_periods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sharing_periods")),
    )
    op.create_index(
        "ix_sharing_periods_user_id_ended_at",
        "sharing_periods",
        ["user_id", "ended_at"],
        unique=False,
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("access_notes", sa.Text(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_sites_lat_range")),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name=op.f("ck_sites_lng_range")),
        sa.CheckConstraint("radius_m BETWEEN 10 AND 5000", name=op.f("ck_sites_radius_range")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_sites_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(
        "ix_sites_external_id", "sites", [sa.literal_column("lower(external_id)")], unique=True
    )
    op.create_index(
        "ix_sites_name_id", "sites", [sa.literal_column("lower(name)"), "id"], unique=False
    )
    op.create_table(
        "live_locations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sharing_period_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_office_work", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sharing_period_id"],
            ["sharing_periods.id"],
            name=op.f("fk_live_locations_sharing_period_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_live_locations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_live_locations")),
    )
    op.create_table(
        "site_versions",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_site_versions_site_id")),
        sa.PrimaryKeyConstraint("site_id", "version", name=op.f("pk_site_versions")),
    )
    op.create_table(
        "visit_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("interval", sa.Integer(), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("generated_through", sa.Date(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "frequency IN ('weekly', 'monthly')", name=op.f("ck_visit_series_frequency_value")
        ),
        sa.CheckConstraint('"interval" >= 1', name=op.f("ck_visit_series_interval_range")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_visit_series_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_visit_series_created_by")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_visit_series_site_id")),
        sa.ForeignKeyConstraint(
            ["template_id"], ["checklist_templates.id"], name=op.f("fk_visit_series_template_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_series")),
    )
    op.create_index(
        op.f("ix_visit_series_assignee_id"), "visit_series", ["assignee_id"], unique=False
    )
    op.create_index(op.f("ix_visit_series_site_id"), "visit_series", ["site_id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("former_assignee_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("scheduled_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), server_default="planned", nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mismatch", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "location_unavailable", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("is_mocked", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "unexpected_answer", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("incomplete_reason", sa.Text(), nullable=True),
        sa.Column("incomplete_reported_by", sa.Uuid(), nullable=True),
        sa.Column("has_conflict", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("reviewed_kinds", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("reviewed_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("series_date", sa.Date(), nullable=True),
        sa.Column(
            "is_series_exception", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("is_withdrawn", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("follow_up_of_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_by_id", sa.Uuid(), nullable=True),
        sa.Column("request_digest", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'completed') = (completed_at IS NOT NULL)", name=op.f("ck_visits_completion")
        ),
        sa.CheckConstraint(
            "status IN ('planned', 'verified', 'in_progress', 'completed', 'cancelled')",
            name=op.f("ck_visits_status_value"),
        ),
        sa.CheckConstraint(
            "duration_minutes BETWEEN 1 AND 1440", name=op.f("ck_visits_duration_range")
        ),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_visits_assignee_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_visits_created_by")),
        sa.ForeignKeyConstraint(
            ["follow_up_of_id"], ["visits.id"], name=op.f("fk_visits_follow_up_of_id")
        ),
        sa.ForeignKeyConstraint(
            ["incomplete_reported_by"], ["users.id"], name=op.f("fk_visits_incomplete_reported_by")
        ),
        sa.ForeignKeyConstraint(
            ["replaced_by_id"], ["visits.id"], name=op.f("fk_visits_replaced_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["visit_series.id"], name=op.f("fk_visits_series_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_visits_site_id")),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["checklist_template_versions.template_id", "checklist_template_versions.version"],
            name=op.f("fk_visits_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        "ix_visits_assignee_start", "visits", ["assignee_id", "scheduled_start"], unique=False
    )
    op.create_index(
        "ix_visits_completed",
        "visits",
        ["assignee_id", "completed_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_visits_follow_up",
        "visits",
        ["follow_up_of_id"],
        unique=False,
        postgresql_where=sa.text("follow_up_of_id IS NOT NULL"),
    )
    op.create_index(
        "ix_visits_incomplete",
        "visits",
        ["scheduled_start"],
        unique=False,
        postgresql_where=sa.text("incomplete_reason IS NOT NULL"),
    )
    op.create_index(
        "ix_visits_mismatch",
        "visits",
        ["scheduled_start"],
        unique=False,
        postgresql_where=sa.text("mismatch"),
    )
    op.create_index(
        "ix_visits_open",
        "visits",
        ["assignee_id", "scheduled_start"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('planned', 'verified', 'in_progress') AND incomplete_reason IS NULL"
        ),
    )
    op.create_index("ix_visits_series_date", "visits", ["series_id", "series_date"], unique=True)
    op.create_index("ix_visits_site_start", "visits", ["site_id", "scheduled_start"], unique=False)
    op.create_index("ix_visits_start", "visits", ["scheduled_start", "id"], unique=False)
    op.create_index(
        "ix_visits_status_start", "visits", ["status", "scheduled_start", "id"], unique=False
    )
    op.create_index(
        "ix_visits_unreviewed",
        "visits",
        ["scheduled_start"],
        unique=False,
        postgresql_where=sa.text(
            "has_conflict AND 'conflict' != ALL (reviewed_kinds) OR incomplete_reason IS NOT NULL AND 'not_completed' != ALL (reviewed_kinds) OR is_mocked AND 'mock_location' != ALL (reviewed_kinds) OR unexpected_answer AND 'unexpected_answer' != ALL (reviewed_kinds) OR location_unavailable AND 'location_unavailable' != ALL (reviewed_kinds) OR mismatch AND NOT location_unavailable AND 'mismatch' != ALL (reviewed_kinds)"
        ),
    )
    op.create_table(
        "incomplete_reports",
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["photos.id"], name=op.f("fk_incomplete_reports_photo_key")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_incomplete_reports_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_incomplete_reports_visit_id")
        ),
        sa.PrimaryKeyConstraint("visit_id", "user_id", name=op.f("pk_incomplete_reports")),
    )
    op.create_index(
        op.f("ix_incomplete_reports_photo_key"), "incomplete_reports", ["photo_key"], unique=False
    )
    op.create_index(
        "ix_incomplete_reports_user_reported",
        "incomplete_reports",
        ["user_id", "reported_at"],
        unique=False,
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unexpected_answer", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_submissions_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_submissions_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint("visit_id", "user_id", name=op.f("uq_submissions_visit_id_user_id")),
    )
    op.create_index(
        op.f("ix_submissions_received_at_id"), "submissions", ["received_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_user_id_received_at"),
        "submissions",
        ["user_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "verifications",
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column("mismatch", sa.Boolean(), nullable=False),
        sa.Column("mismatch_remark", sa.Text(), nullable=True),
        sa.Column("is_mocked", sa.Boolean(), nullable=False),
        sa.Column("site_lat", sa.Double(), nullable=False),
        sa.Column("site_lng", sa.Double(), nullable=False),
        sa.Column("site_radius_m", sa.Integer(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "NOT mismatch OR mismatch_remark IS NOT NULL",
            name=op.f("ck_verifications_mismatch_remark"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_verifications_user_id")),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_verifications_visit_id")
        ),
        sa.PrimaryKeyConstraint("visit_id", "user_id", name=op.f("pk_verifications")),
    )
    op.create_index("ix_verifications_user_id", "verifications", ["user_id"], unique=False)
    op.create_table(
        "visit_conflicts",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_visit_conflicts_user_id")),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_visit_conflicts_visit_id")
        ),
        sa.PrimaryKeyConstraint("visit_id", "user_id", name=op.f("pk_visit_conflicts")),
    )
    op.create_index(
        "ix_visit_conflicts_user_created",
        "visit_conflicts",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "visit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "details", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_visit_events_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_visit_events_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_events")),
    )
    op.create_index(
        "ix_visit_events_steps",
        "visit_events",
        ["occurred_at", "user_id"],
        unique=False,
        postgresql_where=sa.text("kind IN ('verified', 'started', 'submitted', 'not_completed')"),
    )
    op.create_index(op.f("ix_visit_events_visit_id"), "visit_events", ["visit_id"], unique=False)
