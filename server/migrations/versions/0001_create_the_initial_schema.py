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
        "rankings",
        sa.Column(
            "period",
            sa.Enum("24h", "7d", "30d", "all", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("model", sa.String(length=200), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("roi_pct", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("volume_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("trade_count", sa.Integer(), nullable=False),
        sa.Column("has_large_deposits", sa.Boolean(), nullable=False),
        sa.Column("sparkline", sa.JSON(), nullable=False),
        sa.Column("roi_sort_key", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("age_sort_key", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("refreshed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("bot_version", sa.Integer(), nullable=False),
        sa.Column("ledger_id", sa.String(length=32), nullable=False),
        sa.Column("ledger_point_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("ledger_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.PrimaryKeyConstraint("period", "bot_id", name=op.f("pk_rankings")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_rankings_period_age_sort_key_bot_id"),
        "rankings",
        ["period", "age_sort_key", "bot_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rankings_period_model_roi_pct_has_large_deposits"),
        "rankings",
        ["period", "model", "roi_pct", "has_large_deposits"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rankings_period_pnl_usd_bot_id"),
        "rankings",
        ["period", "pnl_usd", "bot_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rankings_period_roi_sort_key_bot_id"),
        "rankings",
        ["period", "roi_sort_key", "bot_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rankings_period_trade_count_bot_id"),
        "rankings",
        ["period", "trade_count", "bot_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rankings_period_volume_usd_bot_id"),
        "rankings",
        ["period", "volume_usd", "bot_id"],
        unique=False,
    )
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
        "trading_accounts",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("address", sa.String(length=42), nullable=False),
        sa.Column("network", sa.String(length=16), nullable=False),
        sa.Column("lock_token", sa.String(length=32), nullable=True),
        sa.Column("lock_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_nonce", sa.BigInteger(), nullable=False),
        sa.Column("equity_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("state_read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("open_orders_read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("fills_cursor", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("funding_cursor", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("transfers_cursor", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("base_equity_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("base_equity_changed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remaining_action_count", sa.BigInteger(), nullable=False),
        sa.Column("action_allowance_read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("next_check_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("next_sweep_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trading_accounts")),
        sa.UniqueConstraint("address", "network", name=op.f("uq_trading_accounts_address_network")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_trading_accounts_lock_expires_at"),
        "trading_accounts",
        ["lock_expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trading_accounts_next_check_at"),
        "trading_accounts",
        ["next_check_at"],
        unique=False,
    )
    op.create_table(
        "transfers",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("exchange_key", sa.String(length=64), nullable=False),
        sa.Column("amount_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
        sa.UniqueConstraint(
            "account_id", "exchange_key", name=op.f("uq_transfers_account_id_exchange_key")
        ),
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
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_users_deleted_at"), "users", ["deleted_at"], unique=False)
    op.create_index(
        op.f("ix_users_messenger_chat_id"), "users", ["messenger_chat_id"], unique=False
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
        "messenger_links",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=True),
        sa.Column("code_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.Column("next_send_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messenger_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_messenger_links")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_messenger_links_code_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "notification_preferences",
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
        sa.Column("push", sa.Boolean(), nullable=False),
        sa.Column("messenger", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "event", name=op.f("pk_notification_preferences")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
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
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("push_sequence", sa.BigInteger(), nullable=True),
        sa.Column("is_message_pending", sa.Boolean(), nullable=False),
        sa.Column("message_failure_count", sa.Integer(), nullable=False),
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
        op.f("ix_notifications_is_message_pending_user_id"),
        "notifications",
        ["is_message_pending", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_is_push_enabled_push_sequence"),
        "notifications",
        ["user_id", "is_push_enabled", "push_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_is_read"),
        "notifications",
        ["user_id", "is_read"],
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
        "push_counters",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_push_counters")),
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
        op.f("ix_bots_is_public_deleted_at"), "bots", ["is_public", "deleted_at"], unique=False
    )
    op.create_index(
        op.f("ix_bots_state_next_tick_at"), "bots", ["state", "next_tick_at"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("session_id", sa.String(length=32), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "phone", "computer", "browser", name="devicekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("runs_in_background", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.String(length=255), nullable=True),
        sa.Column("backup_device_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_heartbeat_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("online_since", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["backup_device_id"],
            ["devices.id"],
            name=op.f("fk_devices_backup_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "session_sockets",
        sa.Column("socket_id", sa.String(length=64), nullable=False),
        sa.Column("session_id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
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
                "hostHandback",
                "hostMoved",
                "hostOffline",
                name="timelineevent",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("symbol", sa.String(length=32), nullable=True),
        sa.Column("tick_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("run_id", sa.String(length=32), nullable=True),
        sa.Column("lease_token", sa.Integer(), nullable=True),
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
        "leases",
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("is_on_server", sa.Boolean(), nullable=False),
        sa.Column("device_id", sa.String(length=32), nullable=True),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("has_server_cover", sa.Boolean(), nullable=False),
        sa.Column("silent_since", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_leases_bot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_leases_device_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_leases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("bot_id", name=op.f("pk_leases")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "ledgers",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("address", sa.String(length=42), nullable=False),
        sa.Column("network", sa.String(length=16), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("starting_equity_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("realized_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("unrealized_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("fees_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("funding_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("volume_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("transfers_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("trade_count", sa.Integer(), nullable=False),
        sa.Column("win_count", sa.Integer(), nullable=False),
        sa.Column("day_started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("day_start_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("day_start_transfers_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column(
            "day_start_account_equity_usd", sa.Numeric(precision=30, scale=12), nullable=False
        ),
        sa.Column("last_point_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_point_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("is_point_requested", sa.Boolean(), nullable=False),
        sa.Column("drawdown_pct", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("max_drawdown_pct", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_ledgers_bot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ledgers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledgers")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_ledgers_account_id"), "ledgers", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_ledgers_bot_id_closed_at"), "ledgers", ["bot_id", "closed_at"], unique=False
    )
    op.create_table(
        "model_usage",
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("bot_version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("decision_count", sa.Integer(), nullable=False),
        sa.Column("cost_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("unpriced_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_model_usage_bot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("bot_id", "bot_version", name=op.f("pk_model_usage")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "decision_replies",
        sa.Column("decision_id", sa.String(length=32), nullable=False),
        sa.Column("compressed_output", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["decision_id"],
            ["decisions.id"],
            name=op.f("fk_decision_replies_decision_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("decision_id", name=op.f("pk_decision_replies")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "decision_snapshots",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("decision_id", sa.String(length=32), nullable=False),
        sa.Column("base_id", sa.BigInteger(), nullable=True),
        sa.Column("compressed_input", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["base_id"],
            ["decision_snapshots.id"],
            name=op.f("fk_decision_snapshots_base_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["decision_id"],
            ["decisions.id"],
            name=op.f("fk_decision_snapshots_decision_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decision_snapshots")),
        sa.UniqueConstraint("decision_id", name=op.f("uq_decision_snapshots_decision_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "equity_points",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("ledger_id", sa.String(length=32), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("span_minutes", sa.Integer(), nullable=False),
        sa.Column("pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("transfers_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("volume_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("trade_count", sa.Integer(), nullable=False),
        sa.Column("account_equity_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.ForeignKeyConstraint(
            ["ledger_id"],
            ["ledgers.id"],
            name=op.f("fk_equity_points_ledger_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_equity_points")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_equity_points_ledger_id_at"), "equity_points", ["ledger_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_equity_points_ledger_id_span_minutes_at_pnl_usd"),
        "equity_points",
        ["ledger_id", "span_minutes", "at", "pnl_usd"],
        unique=False,
    )
    op.create_table(
        "trades",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("ledger_id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("bot_version", sa.Integer(), nullable=False),
        sa.Column("symbol", sa.String(length=32), nullable=False),
        sa.Column("asset_index", sa.Integer(), nullable=False),
        sa.Column("size_decimals", sa.Integer(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("long", "short", name="tradeside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("leverage", sa.Integer(), nullable=False),
        sa.Column("stop_loss_pct", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("take_profit_pct", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("entry_reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "open",
                "closed",
                "cancelled",
                name="tradestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("opening_decision_id", sa.String(length=32), nullable=True),
        sa.Column("closing_decision_id", sa.String(length=32), nullable=True),
        sa.Column(
            "close_cause",
            sa.Enum(
                "decision",
                "owner",
                "stop",
                "takeProfit",
                "protective",
                "manual",
                "liquidation",
                name="closecause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("opened_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("closed_size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("entry_price", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("exit_price", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("mark_price", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("day_start_mark_price", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("liquidation_price", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("realized_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("fees_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("funding_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("volume_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("stop_price", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("stop_decision_id", sa.String(length=32), nullable=True),
        sa.Column("take_profit_price", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("is_entry_cancel_requested", sa.Boolean(), nullable=False),
        sa.Column("target_size", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column(
            "exit_cause",
            sa.Enum(
                "decision",
                "owner",
                "stop",
                "takeProfit",
                "protective",
                "manual",
                "liquidation",
                name="closecause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("exit_decision_id", sa.String(length=32), nullable=True),
        sa.Column("stop_attempt_count", sa.Integer(), nullable=False),
        sa.Column("exit_attempt_count", sa.Integer(), nullable=False),
        sa.Column("consecutive_error_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("unprotected_since", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("account_size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("account_entry_price", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("fills_missing_since", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_trades_bot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ledger_id"], ["ledgers.id"], name=op.f("fk_trades_ledger_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trades_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trades")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_trades_account_id_closed_at"), "trades", ["account_id", "closed_at"], unique=False
    )
    op.create_index(
        op.f("ix_trades_bot_id_status_closed_at"),
        "trades",
        ["bot_id", "status", "closed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trades_ledger_id_opened_at"), "trades", ["ledger_id", "opened_at"], unique=False
    )
    op.create_index(
        op.f("ix_trades_status_account_id"), "trades", ["status", "account_id"], unique=False
    )
    op.create_table(
        "funding_payments",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("trade_id", sa.String(length=32), nullable=False),
        sa.Column("amount_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["trade_id"],
            ["trades.id"],
            name=op.f("fk_funding_payments_trade_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_funding_payments")),
        sa.UniqueConstraint("trade_id", "at", name=op.f("uq_funding_payments_trade_id_at")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("bot_id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("trade_id", sa.String(length=32), nullable=False),
        sa.Column("decision_id", sa.String(length=32), nullable=True),
        sa.Column("fill_decision_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("symbol", sa.String(length=32), nullable=False),
        sa.Column(
            "side",
            sa.Enum("buy", "sell", name="orderside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum("market", "limit", "stop", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "entry",
                "exit",
                "stop",
                "takeProfit",
                name="orderrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("limit_price", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("trigger_price", sa.Numeric(precision=30, scale=12), nullable=True),
        sa.Column("leverage", sa.Integer(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("is_position_trigger", sa.Boolean(), nullable=False),
        sa.Column("client_order_id", sa.String(length=34), nullable=False),
        sa.Column("exchange_order_id", sa.BigInteger(), nullable=True),
        sa.Column("signed_body", sa.Text(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "open",
                "filled",
                "partiallyFilled",
                "cancelled",
                "rejected",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("filled_size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("reported_size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.ForeignKeyConstraint(
            ["bot_id"], ["bots.id"], name=op.f("fk_orders_bot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["decision_id"],
            ["decisions.id"],
            name=op.f("fk_orders_decision_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["trade_id"], ["trades.id"], name=op.f("fk_orders_trade_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("client_order_id", name=op.f("uq_orders_client_order_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_orders_account_id_finished_at"),
        "orders",
        ["account_id", "finished_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_fill_decision_id"), "orders", ["fill_decision_id"], unique=False
    )
    op.create_table(
        "fills",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("trade_id", sa.String(length=32), nullable=True),
        sa.Column("order_id", sa.String(length=32), nullable=True),
        sa.Column("exchange_order_id", sa.BigInteger(), nullable=False),
        sa.Column("exchange_trade_id", sa.BigInteger(), nullable=False),
        sa.Column("price", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("size", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("fee_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("realized_pnl_usd", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("size_change", sa.Numeric(precision=30, scale=12), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_fills_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trade_id"], ["trades.id"], name=op.f("fk_fills_trade_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fills")),
        sa.UniqueConstraint(
            "account_id",
            "exchange_order_id",
            "exchange_trade_id",
            name=op.f("uq_fills_account_id_exchange_order_id_exchange_trade_id"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_fills_account_id_at"), "fills", ["account_id", "at"], unique=False)


def downgrade() -> None:
    op.drop_table("fills")
    op.drop_table("orders")
    op.drop_table("funding_payments")
    op.drop_table("trades")
    op.drop_table("equity_points")
    op.drop_table("decision_snapshots")
    op.drop_table("decision_replies")
    op.drop_table("model_usage")
    op.drop_table("ledgers")
    op.drop_table("leases")
    op.drop_table("drafts")
    op.drop_table("decisions")
    op.drop_table("bot_versions")
    op.drop_table("session_sockets")
    op.drop_table("devices")
    op.drop_table("bots")
    op.drop_table("user_sessions")
    op.drop_table("push_counters")
    op.drop_table("provider_keys")
    op.drop_table("notifications")
    op.drop_table("notification_preferences")
    op.drop_table("messenger_links")
    op.drop_table("exchange_connections")
    op.drop_table("users")
    op.drop_table("transfers")
    op.drop_table("trading_accounts")
    op.drop_table("sign_in_links")
    op.drop_table("rankings")
