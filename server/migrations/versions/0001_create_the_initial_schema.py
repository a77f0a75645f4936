"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None
branch_labels = None
depends_on = None


def upgrade() -> None:
    op.create_table(
        "sign_in_links",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("used_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sign_in_links")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("risk_accepted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("messenger_chat_id", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "exchange_connections",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("account_address", sa.String(length=42), nullable=False),
        sa.Column("api_wallet_address", sa.String(length=42), nullable=False),
        sa.Column("api_wallet_key_cipher", sa.Text(), nullable=False),
        sa.Column("api_wallet_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "unverified", "ok", "error", name="connectionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("checks", sa.JSON(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("equity_usd", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("taker_fee_rate", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("maker_fee_rate", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("verified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_exchange_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exchange_connections")),
        sa.UniqueConstraint("user_id", name=op.f("uq_exchange_connections_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_exchange_connections_account_address"),
        "exchange_connections",
        ["account_address"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "orderFilled",
                "stopHit",
                "liquidation",
                "error",
                "botStopped",
                "haltedByLimit",
                "hostOffline",
                "apiWalletExpiring",
                "dailySummary",
                name="notificationevent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=True),
        sa.Column("decision_id", sa.String(length=32), nullable=True),
        sa.Column("deduplication_key", sa.String(length=160), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "provider_keys",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column(
            "provider",
            sa.Enum(
                "openai",
                "anthropic",
                "gemini",
                "deepseek",
                "xai",
                "openrouter",
                name="provider",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.String(length=40), nullable=False),
        sa.Column("key_cipher", sa.Text(), nullable=False),
        sa.Column("last4", sa.String(length=4), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "untested", "ok", "invalid", name="providerkeystatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "invalid_key",
                "no_credit",
                "forbidden",
                "rate_limited",
                "overloaded",
                "model_not_found",
                "bad_request",
                "refused",
                "truncated",
                "empty",
                "timeout",
                "unreachable",
                "response_too_large",
                "invalid_response",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("tested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_provider_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_keys")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "bots",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64), nullable=True),
        sa.Column("copied_from_bot_id", sa.String(length=32), nullable=True),
        sa.Column("copied_from_name", sa.String(length=40), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("symbols", sa.JSON(), nullable=False),
        sa.Column("timeframes", sa.JSON(), nullable=False),
        sa.Column("indicators", sa.JSON(), nullable=False),
        sa.Column("indicator_periods", sa.JSON(), nullable=False),
        sa.Column("use_news", sa.Boolean(), nullable=False),
        sa.Column("use_calendar", sa.Boolean(), nullable=False),
        sa.Column("use_funding", sa.Boolean(), nullable=False),
        sa.Column("use_open_interest", sa.Boolean(), nullable=False),
        sa.Column("frequency_min", sa.Integer(), nullable=False),
        sa.Column(
            "sizing_mode",
            sa.Enum("fixedUsd", "pctEquity", name="sizingmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sizing_value", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("max_leverage", sa.Integer(), nullable=False),
        sa.Column("stop_loss_pct", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("take_profit_pct", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("max_exposure_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("max_open_positions", sa.Integer(), nullable=False),
        sa.Column("max_daily_loss_pct", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("allow_long", sa.Boolean(), nullable=False),
        sa.Column("allow_short", sa.Boolean(), nullable=False),
        sa.Column("allowed_order_types", sa.JSON(), nullable=False),
        sa.Column("max_slippage_pct", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("reentry_cooldown_min", sa.Integer(), nullable=False),
        sa.Column("provider_key_id", sa.String(length=32), nullable=True),
        sa.Column("model", sa.String(length=200), nullable=True),
        sa.Column("reasoning_effort", sa.String(length=16), nullable=True),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "stopped",
                "running",
                "haltedByLimit",
                "error",
                name="botstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("state_reason", sa.Text(), nullable=True),
        sa.Column("run_id", sa.String(length=32), nullable=True),
        sa.Column("next_tick_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("consecutive_failure_count", sa.Integer(), nullable=False),
        sa.Column("starting_equity_usd", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column(
            "host_type",
            sa.Enum("server", "client", "computer", name="hosttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("host_device_id", sa.String(length=32), nullable=True),
        sa.Column("backup_device_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_key_id"],
            ["provider_keys.id"],
            name=op.f("fk_bots_provider_key_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bots")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_bots_user_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_bots_state_next_tick_at"), "bots", ["state", "next_tick_at"], unique=False
    )
    op.create_table(
        "session_sockets",
        sa.Column("socket_id", sa.String(length=64), nullable=False),
        sa.Column("session_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_session_sockets_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_session_sockets")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "bot_versions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("settings_json", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_bot_versions_bot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bot_versions")),
        sa.UniqueConstraint("bot_id", "version", name=op.f("uq_bot_versions_bot_id_version")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_bot_versions_bot_id_created_at"),
        "bot_versions",
        ["bot_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "decisions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=True),
        sa.Column("bot_version", sa.Integer(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("dry_run", sa.Boolean(), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "entryFilled",
                "stopHit",
                "takeProfit",
                "liquidation",
                "manualClose",
                "ownerClose",
                "protectiveClose",
                "halt",
                "skippedTick",
                "hostTakeover",
                name="timelineevent",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("symbol", sa.String(length=32), nullable=True),
        sa.Column("tick_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("run_id", sa.String(length=32), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "completed",
                "failed",
                "skipped",
                name="decisionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "queued",
                "readingMarket",
                "askingModel",
                "checkingLimits",
                "placingOrders",
                name="decisionstage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("claim_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("failure_reason", sa.String(length=32), nullable=True),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column("next_step", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "pending",
                "trade",
                "hold",
                "rejected",
                "error",
                "notice",
                name="decisionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "validation",
            sa.Enum(
                "accepted", "trimmed", "rejected", name="validation", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("action", sa.JSON(), nullable=False),
        sa.Column("checks", sa.JSON(), nullable=False),
        sa.Column("notes", sa.JSON(), nullable=False),
        sa.Column("hold_count", sa.Integer(), nullable=False),
        sa.Column("holding_since", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_collapsed", sa.Boolean(), nullable=False),
        sa.Column("provider", sa.String(length=32), nullable=True),
        sa.Column("model", sa.String(length=200), nullable=True),
        sa.Column("served_model", sa.String(length=200), nullable=True),
        sa.Column("input_tokens", sa.Integer(), nullable=True),
        sa.Column("output_tokens", sa.Integer(), nullable=True),
        sa.Column("cost_usd", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("latency_ms", sa.Integer(), nullable=True),
        sa.Column("planned_orders", sa.JSON(), nullable=False),
        sa.Column("example_balance_usd", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("replayed_decision_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_decisions_bot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_decisions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decisions")),
        sa.UniqueConstraint("bot_id", "tick_at", name=op.f("uq_decisions_bot_id_tick_at")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_decisions_bot_id_dry_run_at"),
        "decisions",
        ["bot_id", "dry_run", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_decisions_bot_id_dry_run_is_collapsed_at"),
        "decisions",
        ["bot_id", "dry_run", "is_collapsed", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_decisions_bot_id_dry_run_kind_at"),
        "decisions",
        ["bot_id", "dry_run", "kind", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_decisions_bot_id_dry_run_validation_at"),
        "decisions",
        ["bot_id", "dry_run", "validation", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_decisions_claim_expires_at_bot_id_run_id"),
        "decisions",
        ["claim_expires_at", "bot_id", "run_id"],
        unique=False,
    )
    op.create_table(
        "drafts",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("draft_key", sa.String(length=32), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("base_version", sa.Integer(), nullable=True),
        sa.Column("form_values", sa.JSON(), nullable=False),
        sa.Column("created_bot_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_drafts_bot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_drafts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "draft_key", name=op.f("pk_drafts")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "decision_snapshots",
        sa.Column("decision_id", sa.String(length=32), nullable=False),
        sa.Column("compressed_input", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("compressed_output", mysql.MEDIUMBLOB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["decision_id"],
            ["decisions.id"],
            name=op.f("fk_decision_snapshots_decision_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("decision_id", name=op.f("pk_decision_snapshots")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("decision_snapshots")
    op.drop_table("drafts")
    op.drop_table("decisions")
    op.drop_table("bot_versions")
    op.drop_table("session_sockets")
    op.drop_table("bots")
    op.drop_table("user_sessions")
    op.drop_table("provider_keys")
    op.drop_table("notifications")
    op.drop_table("exchange_connections")
    op.drop_table("users")
    op.drop_table("sign_in_links")
