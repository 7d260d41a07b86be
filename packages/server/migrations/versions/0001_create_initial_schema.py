"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("win_count", sa.Integer(), nullable=False),
        sa.Column("win_count_year", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
    )
    op.create_index(
        "ix_clubs_search_text",
        "clubs",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_clubs_win_count"), "clubs", ["win_count"], unique=False)
    op.create_index(op.f("ix_clubs_win_count_year"), "clubs", ["win_count_year"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Enum("platform", "bwf", name="source", native_enum=False, length=40), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("external_code", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("level", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "registration_open",
                "registration_closed",
                "in_progress",
                "finished",
                name="eventstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("eligibility_text", sa.Text(), nullable=False),
        sa.Column("registration_closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("score_revision_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "sort_key",
            sa.Integer(),
            sa.Computed(
                "CASE status\n    WHEN 'in_progress' THEN 1000000 + (start_date - DATE '2000-01-01')\n    WHEN 'registration_open' THEN 2000000 + (start_date - DATE '2000-01-01')\n    WHEN 'finished' THEN 4000000 - (start_date - DATE '2000-01-01')\n    ELSE 3000000 + (start_date - DATE '2000-01-01')\nEND",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_events_date_order")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("external_code", name=op.f("uq_events_external_code")),
        sa.UniqueConstraint("external_id", name=op.f("uq_events_external_id")),
    )
    op.create_index(
        "ix_events_search_text",
        "events",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_events_sort_key_id"), "events", ["sort_key", "id"], unique=False)
    op.create_index(
        op.f("ix_events_status"), "events", ["status"], unique=False, postgresql_where="status <> 'finished'"
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "bwf_tournament_snapshots",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_bwf_tournament_snapshots_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_bwf_tournament_snapshots")),
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "discipline",
            sa.Enum("MS", "WS", "MD", "WD", "XD", "team", "3v3", name="discipline", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("max_entries", sa.Integer(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("knockout", "groups", "groups_knockout", name="categoryformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("rubbers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("match_minutes", sa.Integer(), nullable=False),
        sa.Column("game_target", sa.Integer(), nullable=False),
        sa.Column("point_cap", sa.Integer(), nullable=False),
        sa.Column("best_of", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("max_entries BETWEEN 1 AND 512", name=op.f("ck_categories_max_entries_range")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_categories_event_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(op.f("ix_categories_event_id"), "categories", ["event_id"], unique=False)
    op.create_table(
        "club_win_count_invalidations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_win_count_invalidations_club_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_win_count_invalidations")),
    )
    op.create_table(
        "schedule_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "ready",
                "applied",
                "failed",
                name="schedulejobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("random_seed", sa.Integer(), nullable=False),
        sa.Column("earliest_start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_schedule_jobs_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_jobs")),
        sa.UniqueConstraint("event_id", name=op.f("uq_schedule_jobs_event_id")),
    )
    op.create_table(
        "schedule_settings",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("court_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("rest_minutes", sa.Integer(), nullable=False),
        sa.Column("hours_by_date", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_schedule_settings_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_schedule_settings")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("gender", sa.Enum("m", "f", "other", name="gender", native_enum=False, length=40), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("club_joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_platform_admin", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_email_unless_deleted")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_users_club_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_users_auth_uid")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_club_id"), "users", ["club_id"], unique=False)
    op.create_table(
        "bwf_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("event_name", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("queued", "running", "finished", "failed", name="bwfimportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("file_count", sa.Integer(), nullable=False),
        sa.Column("processed_file_count", sa.Integer(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("changed_event_count", sa.Integer(), nullable=False),
        sa.Column("warnings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("skipped_files", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_bwf_imports_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bwf_imports")),
    )
    op.create_index(op.f("ix_bwf_imports_created_at_id"), "bwf_imports", ["created_at", "id"], unique=False)
    op.create_table(
        "club_admins",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_club_admins_club_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_club_admins_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("club_id", "user_id", name=op.f("pk_club_admins")),
        sa.UniqueConstraint("user_id", name=op.f("uq_club_admins_user_id")),
    )
    op.create_table(
        "club_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", name="clubapplicationstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_applications_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_club_applications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_applications")),
    )
    op.create_index(op.f("ix_club_applications_user_id"), "club_applications", ["user_id"], unique=False)
    op.create_index(
        "uq_club_applications_pending",
        "club_applications",
        ["club_id", "user_id"],
        unique=True,
        postgresql_where="status = 'pending'",
    )
    op.create_table(
        "draws",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "draw_type",
            sa.Enum("qualifying", "group", "knockout", name="drawtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("random_seed", sa.Integer(), nullable=False),
        sa.Column("has_third_place_match", sa.Boolean(), nullable=False),
        sa.Column("qualifier_count", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_draws_category_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_draws_event_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draws")),
        sa.UniqueConstraint("event_id", "external_id", name=op.f("uq_draws_event_id_external_id")),
    )
    op.create_index(op.f("ix_draws_category_id"), "draws", ["category_id"], unique=False)
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_partner",
                "pending_review",
                "approved",
                "rejected",
                "withdrawn",
                name="entrystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("seed", sa.Integer(), nullable=True),
        sa.Column("team_name", sa.Text(), nullable=True),
        sa.Column("is_paid", sa.Boolean(), nullable=False),
        sa.Column("is_preapproved", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("seed >= 1", name=op.f("ck_entries_seed_positive")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_entries_category_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_entries_event_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["submitted_by"], ["users.id"], name=op.f("fk_entries_submitted_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entries")),
    )
    op.create_index(op.f("ix_entries_category_id_status"), "entries", ["category_id", "status"], unique=False)
    op.create_index(
        op.f("ix_entries_event_id_created_at_id"), "entries", ["event_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "event_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["target_id"], ["events.id"], name=op.f("fk_event_follows_target_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_event_follows_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "target_id", name=op.f("pk_event_follows")),
    )
    op.create_index(op.f("ix_event_follows_target_id"), "event_follows", ["target_id"], unique=False)
    op.create_table(
        "event_staff",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("scorer", "organiser", "owner", name="staffrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_event_staff_event_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_event_staff_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_staff")),
    )
    op.create_index(op.f("ix_event_staff_user_id"), "event_staff", ["user_id"], unique=False)
    op.create_index("uq_event_staff_owner", "event_staff", ["event_id"], unique=True, postgresql_where="role = 'owner'")
    op.create_table(
        "play_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("court_count", sa.Integer(), nullable=True),
        sa.Column("level_note", sa.Text(), nullable=False),
        sa.Column("fee_note", sa.Text(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("game_target", sa.Integer(), nullable=False),
        sa.Column("point_cap", sa.Integer(), nullable=False),
        sa.Column("best_of", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_play_sessions_complete_coordinates")),
        sa.CheckConstraint("capacity BETWEEN 2 AND 200", name=op.f("ck_play_sessions_capacity_range")),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_play_sessions_time_order")),
        sa.ForeignKeyConstraint(["host_id"], ["users.id"], name=op.f("fk_play_sessions_host_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_play_sessions")),
    )
    op.create_index(op.f("ix_play_sessions_host_id"), "play_sessions", ["host_id"], unique=False)
    op.create_index(op.f("ix_play_sessions_start_at_lat"), "play_sessions", ["start_at", "lat"], unique=False)
    op.create_table(
        "players",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.Enum("platform", "bwf", name="source", native_enum=False, length=40), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=True),
        sa.Column("nationality", sa.Text(), nullable=True),
        sa.Column("club_name", sa.Text(), nullable=True),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("bio_text", sa.Text(), nullable=True),
        sa.Column("anonymised", sa.Boolean(), nullable=False),
        sa.Column("is_searchable", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("popularity", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_user_id"], ["users.id"], name=op.f("fk_players_owner_user_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_players_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
        sa.UniqueConstraint("external_id", name=op.f("uq_players_external_id")),
        sa.UniqueConstraint("user_id", name=op.f("uq_players_user_id")),
    )
    op.create_index(op.f("ix_players_owner_user_id"), "players", ["owner_user_id"], unique=False)
    op.create_index(
        "ix_players_popularity",
        "players",
        ["popularity", "id"],
        unique=False,
        postgresql_where="is_searchable",
        postgresql_include=["search_text"],
    )
    op.create_index(
        "ix_players_search_text",
        "players",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_players_search_words",
        "players",
        [sa.literal_column("string_to_array(search_text, ' '::text)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "session_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["session_tokens.id"], name=op.f("fk_session_tokens_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_session_tokens_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_tokens")),
    )
    op.create_index(op.f("ix_session_tokens_parent_id"), "session_tokens", ["parent_id"], unique=False)
    op.create_index(op.f("ix_session_tokens_user_id"), "session_tokens", ["user_id"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("reference_count >= 0", name=op.f("ck_uploads_reference_count_not_negative")),
        sa.ForeignKeyConstraint(["owner_user_id"], ["users.id"], name=op.f("fk_uploads_owner_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
        sa.UniqueConstraint("url", name=op.f("uq_uploads_url")),
    )
    op.create_index(op.f("ix_uploads_owner_user_id"), "uploads", ["owner_user_id"], unique=False)
    op.create_index(
        "ix_uploads_unused", "uploads", ["expires_at"], unique=False, postgresql_where="reference_count = 0"
    )
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "attendances",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_waitlisted", sa.Boolean(), nullable=False),
        sa.Column("is_sitting_out", sa.Boolean(), nullable=False),
        sa.Column("available_since", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["player_id"], ["players.id"], name=op.f("fk_attendances_player_id")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["play_sessions.id"], name=op.f("fk_attendances_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "player_id", name=op.f("pk_attendances")),
    )
    op.create_index(op.f("ix_attendances_player_id"), "attendances", ["player_id"], unique=False)
    op.create_table(
        "bwf_import_files",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"], ["bwf_imports.id"], name=op.f("fk_bwf_import_files_import_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("import_id", "position", name=op.f("pk_bwf_import_files")),
    )
    op.create_table(
        "bwf_player_snapshots",
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_bwf_player_snapshots_player_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("player_id", name=op.f("pk_bwf_player_snapshots")),
    )
    op.create_table(
        "draw_slots",
        sa.Column("draw_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=True),
        sa.Column("seed", sa.Integer(), nullable=True),
        sa.Column("source_draw_id", sa.Uuid(), nullable=True),
        sa.Column("source_rank", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["draw_id"], ["draws.id"], name=op.f("fk_draw_slots_draw_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["entry_id"], ["entries.id"], name=op.f("fk_draw_slots_entry_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["source_draw_id"], ["draws.id"], name=op.f("fk_draw_slots_source_draw_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("draw_id", "position", name=op.f("pk_draw_slots")),
    )
    op.create_index(op.f("ix_draw_slots_entry_id"), "draw_slots", ["entry_id"], unique=False)
    op.create_index(op.f("ix_draw_slots_source_draw_id"), "draw_slots", ["source_draw_id"], unique=False)
    op.create_table(
        "entry_players",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("form_data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_entry_players_category_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_entry_players_entry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["player_id"], ["players.id"], name=op.f("fk_entry_players_player_id")),
        sa.PrimaryKeyConstraint("entry_id", "player_id", name=op.f("pk_entry_players")),
    )
    op.create_index(op.f("ix_entry_players_category_id"), "entry_players", ["category_id"], unique=False)
    op.create_index(op.f("ix_entry_players_player_id"), "entry_players", ["player_id"], unique=False)
    op.create_index(
        "uq_entry_players_active",
        "entry_players",
        ["category_id", "player_id"],
        unique=True,
        postgresql_where="is_active",
    )
    op.create_table(
        "handoff_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("token_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["token_id"], ["session_tokens.id"], name=op.f("fk_handoff_codes_token_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_handoff_codes")),
    )
    op.create_index(op.f("ix_handoff_codes_token_id"), "handoff_codes", ["token_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_user_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_user_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_organiser", sa.Boolean(), nullable=False),
        sa.Column("replaced_player_id", sa.Uuid(), nullable=True),
        sa.Column("is_by_email", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("sent", "accepted", "declined", "expired", name="invitestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["entry_id"], ["entries.id"], name=op.f("fk_invites_entry_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["invitee_user_id"], ["users.id"], name=op.f("fk_invites_invitee_user_id")),
        sa.ForeignKeyConstraint(["inviter_user_id"], ["users.id"], name=op.f("fk_invites_inviter_user_id")),
        sa.ForeignKeyConstraint(["replaced_player_id"], ["players.id"], name=op.f("fk_invites_replaced_player_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
    )
    op.create_index(op.f("ix_invites_entry_id"), "invites", ["entry_id"], unique=False)
    op.create_index(op.f("ix_invites_invitee_user_id"), "invites", ["invitee_user_id"], unique=False)
    op.create_index("ix_invites_sent", "invites", ["expires_at"], unique=False, postgresql_where="status = 'sent'")
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("draw_id", sa.Uuid(), nullable=True),
        sa.Column("tie_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column(
            "discipline",
            sa.Enum("MS", "WS", "MD", "WD", "XD", "team", "3v3", name="discipline", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("round", sa.Text(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("entry_a_id", sa.Uuid(), nullable=True),
        sa.Column("entry_b_id", sa.Uuid(), nullable=True),
        sa.Column("seed_a", sa.Integer(), nullable=True),
        sa.Column("seed_b", sa.Integer(), nullable=True),
        sa.Column("label_a", sa.Text(), nullable=True),
        sa.Column("label_b", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled", "live", "finished", "walkover", "retired", name="matchstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("games", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("winner", sa.Enum("A", "B", name="side", native_enum=False, length=40), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("court", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_date", sa.Date(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "activity_at",
            sa.DateTime(timezone=True),
            sa.Computed(
                "COALESCE(finished_at, started_at, scheduled_at, timezone('UTC', scheduled_date::timestamp), created_at)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("game_target", sa.Integer(), nullable=False),
        sa.Column("point_cap", sa.Integer(), nullable=False),
        sa.Column("best_of", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "winner IS NULL OR status IN ('finished', 'walkover', 'retired')",
            name=op.f("ck_matches_winner_if_complete"),
        ),
        sa.CheckConstraint("(event_id IS NULL) <> (session_id IS NULL)", name=op.f("ck_matches_event_or_session")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_matches_category_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["draw_id"], ["draws.id"], name=op.f("fk_matches_draw_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["entry_a_id"], ["entries.id"], name=op.f("fk_matches_entry_a_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["entry_b_id"], ["entries.id"], name=op.f("fk_matches_entry_b_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_matches_event_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["session_id"], ["play_sessions.id"], name=op.f("fk_matches_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["tie_id"], ["matches.id"], name=op.f("fk_matches_tie_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("activity_at", "id", name=op.f("uq_matches_activity_at_id")),
        sa.UniqueConstraint("external_id", name=op.f("uq_matches_external_id")),
    )
    op.create_index(op.f("ix_matches_category_id"), "matches", ["category_id"], unique=False)
    op.create_index(
        op.f("ix_matches_draw_id_round_number_position"),
        "matches",
        ["draw_id", "round_number", "position"],
        unique=False,
    )
    op.create_index(op.f("ix_matches_entry_a_id"), "matches", ["entry_a_id"], unique=False)
    op.create_index(op.f("ix_matches_entry_b_id"), "matches", ["entry_b_id"], unique=False)
    op.create_index(
        op.f("ix_matches_event_id_activity_at_id"), "matches", ["event_id", "activity_at", "id"], unique=False
    )
    op.create_index("ix_matches_live", "matches", ["event_id"], unique=False, postgresql_where="status = 'live'")
    op.create_index(op.f("ix_matches_session_id"), "matches", ["session_id"], unique=False)
    op.create_index(op.f("ix_matches_tie_id"), "matches", ["tie_id"], unique=False)
    op.create_table(
        "player_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["target_id"], ["players.id"], name=op.f("fk_player_follows_target_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_player_follows_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "target_id", name=op.f("pk_player_follows")),
    )
    op.create_index(op.f("ix_player_follows_target_id"), "player_follows", ["target_id"], unique=False)
    op.create_table(
        "session_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_session_reports_author_id")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["play_sessions.id"], name=op.f("fk_session_reports_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_reports")),
    )
    op.create_index(op.f("ix_session_reports_author_id"), "session_reports", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_session_reports_session_id_created_at"), "session_reports", ["session_id", "created_at"], unique=False
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "entry_added",
                "entry_edited",
                "entry_approved",
                "entry_rejected",
                "entry_withdrawn",
                "entry_moved",
                "entry_member_replaced",
                "entries_imported",
                "seeds_changed",
                "draw_generated",
                "draw_adjusted",
                "draw_published",
                "draw_unpublished",
                "draw_deleted",
                "reserve_promoted",
                "lineup_set",
                "result_entered",
                "result_corrected",
                "result_cleared",
                "schedule_published",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("entry_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_user_id"], ["users.id"], name=op.f("fk_audit_records_actor_user_id")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_audit_records_category_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_audit_records_entry_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_audit_records_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_audit_records_match_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(op.f("ix_audit_records_entry_id"), "audit_records", ["entry_id"], unique=False)
    op.create_index(
        op.f("ix_audit_records_event_id_created_at"), "audit_records", ["event_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_audit_records_match_id"), "audit_records", ["match_id"], unique=False)
    op.create_table(
        "court_calls",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("match_version", sa.Integer(), nullable=False),
        sa.Column("court", sa.Text(), nullable=False),
        sa.Column("scheduled_court", sa.Text(), nullable=True),
        sa.Column("called_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_court_calls_match_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_court_calls")),
    )
    op.create_table(
        "draft_assignments",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("court", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_draft_assignments_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_draft_assignments")),
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "inappropriate",
                "impersonation",
                "other",
                name="flagreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("player_id", sa.Uuid(), nullable=True),
        sa.Column(
            "subject_id",
            sa.Uuid(),
            sa.Computed("COALESCE(report_id, session_id, club_id, player_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(report_id, session_id, club_id, player_id) = 1", name=op.f("ck_flags_one_subject")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_flags_club_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["player_id"], ["players.id"], name=op.f("fk_flags_player_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["report_id"], ["session_reports.id"], name=op.f("fk_flags_report_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_flags_reporter_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["session_id"], ["play_sessions.id"], name=op.f("fk_flags_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint("subject_id", "reporter_id", name=op.f("uq_flags_subject_id_reporter_id")),
    )
    op.create_index(op.f("ix_flags_reporter_id"), "flags", ["reporter_id"], unique=False)
    op.create_table(
        "match_pins",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_match_pins_match_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_match_pins")),
    )
    op.create_table(
        "match_players",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("side", sa.Enum("A", "B", name="side", native_enum=False, length=40), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id", "activity_at"],
            ["matches.id", "matches.activity_at"],
            name=op.f("fk_match_players_match_id_activity_at"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["player_id"], ["players.id"], name=op.f("fk_match_players_player_id")),
        sa.PrimaryKeyConstraint("match_id", "player_id", name=op.f("pk_match_players")),
    )
    op.create_index(
        op.f("ix_match_players_player_id_activity_at_match_id"),
        "match_players",
        ["player_id", "activity_at", "match_id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invite_received",
                "invite_accepted",
                "invite_declined",
                "invite_expired",
                "entry_approved",
                "entry_rejected",
                "entry_withdrawn",
                "entry_moved",
                "entry_member_left",
                "entry_member_replaced",
                "staff_added",
                "draw_published",
                "draw_changed",
                "schedule_published",
                "match_rescheduled",
                "match_called",
                "session_cancelled",
                "session_moved",
                "session_waitlist_promoted",
                "session_attendee_removed",
                "session_match_started",
                "club_application_received",
                "club_application_approved",
                "club_application_rejected",
                "club_admin_appointed",
                "club_member_removed",
                "club_member_left",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("actor_player_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("entry_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_player_id"], ["players.id"], name=op.f("fk_notifications_actor_player_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_notifications_club_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_notifications_entry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_notifications_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_notifications_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["play_sessions.id"], name=op.f("fk_notifications_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_email_pending",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where="is_email_pending",
    )
    op.create_index(op.f("ix_notifications_entry_id"), "notifications", ["entry_id"], unique=False)
    op.create_index(op.f("ix_notifications_event_id"), "notifications", ["event_id"], unique=False)
    op.create_index(op.f("ix_notifications_match_id"), "notifications", ["match_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_created_at"), "notifications", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "rally_logs",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("match_version", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("games", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("serving_side", sa.Enum("A", "B", name="side", native_enum=False, length=40), nullable=True),
        sa.Column("server_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_rally_logs_match_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_rally_logs")),
    )


def downgrade() -> None:
    op.drop_table("rally_logs")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_match_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_event_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_entry_id"), table_name="notifications")
    op.drop_index("ix_notifications_email_pending", table_name="notifications", postgresql_where="is_email_pending")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_match_players_player_id_activity_at_match_id"), table_name="match_players")
    op.drop_table("match_players")
    op.drop_table("match_pins")
    op.drop_index(op.f("ix_flags_reporter_id"), table_name="flags")
    op.drop_table("flags")
    op.drop_table("draft_assignments")
    op.drop_table("court_calls")
    op.drop_index(op.f("ix_audit_records_match_id"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_event_id_created_at"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_entry_id"), table_name="audit_records")
    op.drop_table("audit_records")
    op.drop_index(op.f("ix_session_reports_session_id_created_at"), table_name="session_reports")
    op.drop_index(op.f("ix_session_reports_author_id"), table_name="session_reports")
    op.drop_table("session_reports")
    op.drop_index(op.f("ix_player_follows_target_id"), table_name="player_follows")
    op.drop_table("player_follows")
    op.drop_index(op.f("ix_matches_tie_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_session_id"), table_name="matches")
    op.drop_index("ix_matches_live", table_name="matches", postgresql_where="status = 'live'")
    op.drop_index(op.f("ix_matches_event_id_activity_at_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_entry_b_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_entry_a_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_draw_id_round_number_position"), table_name="matches")
    op.drop_index(op.f("ix_matches_category_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index("ix_invites_sent", table_name="invites", postgresql_where="status = 'sent'")
    op.drop_index(op.f("ix_invites_invitee_user_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_entry_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_handoff_codes_token_id"), table_name="handoff_codes")
    op.drop_table("handoff_codes")
    op.drop_index("uq_entry_players_active", table_name="entry_players", postgresql_where="is_active")
    op.drop_index(op.f("ix_entry_players_player_id"), table_name="entry_players")
    op.drop_index(op.f("ix_entry_players_category_id"), table_name="entry_players")
    op.drop_table("entry_players")
    op.drop_index(op.f("ix_draw_slots_source_draw_id"), table_name="draw_slots")
    op.drop_index(op.f("ix_draw_slots_entry_id"), table_name="draw_slots")
    op.drop_table("draw_slots")
    op.drop_table("bwf_player_snapshots")
    op.drop_table("bwf_import_files")
    op.drop_index(op.f("ix_attendances_player_id"), table_name="attendances")
    op.drop_table("attendances")
    op.drop_index(op.f("ix_user_blocks_blocked_id"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_index("ix_uploads_unused", table_name="uploads", postgresql_where="reference_count = 0")
    op.drop_index(op.f("ix_uploads_owner_user_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_session_tokens_user_id"), table_name="session_tokens")
    op.drop_index(op.f("ix_session_tokens_parent_id"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_index("ix_players_search_words", table_name="players", postgresql_using="gin")
    op.drop_index(
        "ix_players_search_text",
        table_name="players",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_players_popularity",
        table_name="players",
        postgresql_where="is_searchable",
        postgresql_include=["search_text"],
    )
    op.drop_index(op.f("ix_players_owner_user_id"), table_name="players")
    op.drop_table("players")
    op.drop_index(op.f("ix_play_sessions_start_at_lat"), table_name="play_sessions")
    op.drop_index(op.f("ix_play_sessions_host_id"), table_name="play_sessions")
    op.drop_table("play_sessions")
    op.drop_index("uq_event_staff_owner", table_name="event_staff", postgresql_where="role = 'owner'")
    op.drop_index(op.f("ix_event_staff_user_id"), table_name="event_staff")
    op.drop_table("event_staff")
    op.drop_index(op.f("ix_event_follows_target_id"), table_name="event_follows")
    op.drop_table("event_follows")
    op.drop_index(op.f("ix_entries_event_id_created_at_id"), table_name="entries")
    op.drop_index(op.f("ix_entries_category_id_status"), table_name="entries")
    op.drop_table("entries")
    op.drop_index(op.f("ix_draws_category_id"), table_name="draws")
    op.drop_table("draws")
    op.drop_index("uq_club_applications_pending", table_name="club_applications", postgresql_where="status = 'pending'")
    op.drop_index(op.f("ix_club_applications_user_id"), table_name="club_applications")
    op.drop_table("club_applications")
    op.drop_table("club_admins")
    op.drop_index(op.f("ix_bwf_imports_created_at_id"), table_name="bwf_imports")
    op.drop_table("bwf_imports")
    op.drop_index(op.f("ix_users_club_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("schedule_settings")
    op.drop_table("schedule_jobs")
    op.drop_table("club_win_count_invalidations")
    op.drop_index(op.f("ix_categories_event_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_table("bwf_tournament_snapshots")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_events_status"), table_name="events", postgresql_where="status <> 'finished'")
    op.drop_index(op.f("ix_events_sort_key_id"), table_name="events")
    op.drop_index(
        "ix_events_search_text",
        table_name="events",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("events")
    op.drop_index(op.f("ix_clubs_win_count_year"), table_name="clubs")
    op.drop_index(op.f("ix_clubs_win_count"), table_name="clubs")
    op.drop_index(
        "ix_clubs_search_text",
        table_name="clubs",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("clubs")
