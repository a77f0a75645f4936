"""Start, and the conditions under which it is refused."""

from tickwell.accounts.models import User
from tickwell.bots.models import Bot, BotState
from tickwell.credentials.exchange_connections import find_connection
from tickwell.credentials.models import ConnectionStatus, ProviderKeyStatus
from tickwell.credentials.provider_keys import get_provider_key
from tickwell.database import generate_id, utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.hosts.leases import SERVER, Host, assign_host, get_lease_token
from tickwell.ledger.daily_loss import get_daily_loss
from tickwell.ledger.models import Ledger
from tickwell.trading import execution
from tickwell.trading.scheduling import claim_due_tick, enqueue_cycles
from tickwell.trading.states import lock_bot_row


def start_bot(user: User, bot: Bot, host: Host = SERVER) -> Bot:
    """Begin a new run, with a first cycle at once. A bot that is running is left as it is."""
    if bot.state == BotState.RUNNING:
        return bot
    address = check_start_conditions(user, bot)

    with execution.lock_account(address) as account:
        ledger = execution.open_ledger(account, bot)
        # The bot, its key or the connection can change while the exchange answers.
        lock_bot_row(bot)
        if bot.state == BotState.RUNNING:
            return bot
        if check_start_conditions(user, bot) != address:
            raise ApiError(409, "exchange_changed", "Your exchange account changed. Start again.")
        check_daily_loss(bot, ledger)
        begin_run(bot, host)
        first_decision = claim_due_tick(bot, get_lease_token(bot.id), is_busy=False)
    enqueue_cycles([first_decision] if first_decision else [])
    db.session.refresh(bot)
    return bot


def check_start_conditions(user: User, bot: Bot) -> str:
    """Raise the first unmet condition, or return the address of the account to trade on."""
    if bot.deleted_at is not None:
        raise ApiError.for_missing("bot")
    connection = find_connection(user.id)
    if connection is None or connection.status != ConnectionStatus.OK:
        raise ApiError(409, "exchange_not_connected", "Connect and verify your exchange account")
    if bot.provider_key_id is None or bot.model is None:
        raise ApiError(409, "model_missing", "Choose an AI key and a model for this bot")
    if get_provider_key(user.id, bot.provider_key_id).status != ProviderKeyStatus.OK:
        raise ApiError(409, "provider_key_not_ok", "Test this bot’s AI key, or choose another one")
    if user.risk_accepted_at is None:
        raise ApiError(409, "risk_not_accepted", "Read and accept the risk warning")
    if bot.state == BotState.DRAFT:
        raise ApiError(409, "bot_is_draft", "Review and save this bot before you start it")
    return connection.account_address


def check_daily_loss(bot: Bot, ledger: Ledger) -> None:
    if get_daily_loss(ledger, bot.max_daily_loss_pct).is_reached:
        reason = "This bot has reached its daily loss limit. You can start it again at 00:00 UTC."
        raise ApiError(409, "daily_loss_reached", reason)


def begin_run(bot: Bot, host: Host = SERVER) -> None:
    bot.state = BotState.RUNNING
    bot.state_reason = None
    bot.run_id = generate_id()
    bot.next_tick_at = utc_now()
    bot.consecutive_failure_count = 0
    assign_host(bot, host)
