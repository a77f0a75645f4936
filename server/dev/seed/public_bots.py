"""Public bots of other owners, with histories traded on the stand-in's past prices.

They have no exchange connection or AI key, so each one ends stopped and flat.
"""

from dataclasses import asdict, dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal

import time_machine
from sqlalchemy import select

from tickwell.accounts.models import User
from tickwell.bots.models import Bot, BotState
from tickwell.bots.service import record_version
from tickwell.bots.settings import BotSettings
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.leaderboard.refresh import refresh_stale_rankings
from tickwell.ledger.models import CloseCause
from tickwell.market.timeframes import TIMEFRAMES, get_last_close_time
from tickwell.providers import Provider

from .simulated_cycles import SimulatedCycles
from .simulated_ledger import SimulatedLedger
from .strategies import Strategy

MAX_STEP = timedelta(hours=6)
FOLLOW, FADE = 1, -1
SONNET = (Provider.ANTHROPIC, "claude-sonnet-5-6")
OPUS = (Provider.ANTHROPIC, "claude-opus-5-6")
GPT = (Provider.OPENAI, "gpt-6.2-sol")
GPT_SMALL = (Provider.OPENAI, "gpt-6-luna")
GEMINI = (Provider.GEMINI, "gemini-3.8-flash")
DEEPSEEK = (Provider.DEEPSEEK, "deepseek-v4-pro")
GROK = (Provider.XAI, "grok-4.7")


@dataclass(frozen=True)
class SampleBot:
    """It decides once per candle of `timeframe`. A deposit arrives halfway through its history."""

    name: str
    model: tuple[Provider, str]
    symbols: str
    timeframe: str
    age_days: int
    equity_usd: int
    leverage: int
    strategy: Strategy
    deposit_usd: int = 0


SAMPLE_BOTS = (
    SampleBot("Quiet Momentum", DEEPSEEK, "BTC", "1d", 61, 10_000, 3, Strategy(FOLLOW, 5, 1.5)),
    SampleBot("Swing Basket", OPUS, "ETH SOL", "1d", 48, 5_000, 3, Strategy(FOLLOW, 3, 2)),
    SampleBot("Trend Rider", SONNET, "BTC ETH", "1d", 75, 5_000, 5, Strategy(FOLLOW, 7, 2)),
    SampleBot("Mean Reverter", GEMINI, "ETH", "1d", 55, 2_000, 3, Strategy(FADE, 3, 1.5)),
    SampleBot("Rubber Band", DEEPSEEK, "SOL", "4h", 12, 3_000, 4, Strategy(FADE, 6, 1.5)),
    SampleBot("Breakout Hunter", GPT_SMALL, "SOL", "4h", 10, 1_000, 8, Strategy(FOLLOW, 3, 1.5)),
    SampleBot("Night Scalper", GROK, "DOGE", "1h", 2, 5_000, 8, Strategy(FOLLOW, 2, 0.6)),
    SampleBot("Patient Whale", OPUS, "BTC", "1d", 90, 80_000, 2, Strategy(FADE, 7, 2.5)),
    SampleBot("Dip Collector", GPT, "BTC ETH", "1d", 42, 7_500, 2, Strategy(FADE, 2, 1.5)),
    SampleBot("Alt Season", GROK, "SOL DOGE", "1d", 35, 1_500, 4, Strategy(FOLLOW, 4, 4)),
    SampleBot("Slow and Steady", SONNET, "BTC", "1d", 66, 20_000, 1, Strategy(FADE, 4, 1)),
    SampleBot("Hype Machine", GPT_SMALL, "HYPE", "4h", 9, 800, 6, Strategy(FOLLOW, 4, 2)),
    SampleBot("Contrarian Cat", SONNET, "HYPE", "1d", 38, 2_500, 3, Strategy(FADE, 2, 2.5)),
    SampleBot("Ether Tide", GEMINI, "ETH", "4h", 11, 4_000, 5, Strategy(FOLLOW, 6, 1)),
    SampleBot("Top-up Trader", GPT, "ETH", "1d", 26, 600, 3, Strategy(FADE, 2, 1), 2_400),
    SampleBot("Chain Reaction", DEEPSEEK, "LINK", "1d", 44, 1_200, 4, Strategy(FOLLOW, 2, 2)),
    SampleBot("Overreaction", OPUS, "DOGE", "1d", 40, 6_000, 2, Strategy(FADE, 3, 3)),
    SampleBot("Four Hour Fade", GPT, "BTC", "4h", 10, 12_000, 5, Strategy(FADE, 4, 0.8)),
    SampleBot("First Steps", GPT_SMALL, "BTC", "1h", 1, 250, 2, Strategy(FOLLOW, 3, 0.3)),
    SampleBot("Solar Wind", GEMINI, "SOL", "1d", 52, 3_500, 3, Strategy(FADE, 5, 3)),
    SampleBot("Two Majors", SONNET, "BTC ETH", "4h", 8, 15_000, 3, Strategy(FADE, 8, 1.2)),
    SampleBot("Full Throttle", GROK, "ETH", "4h", 9, 900, 10, Strategy(FOLLOW, 2, 0.8)),
    SampleBot("Savings Plan", DEEPSEEK, "BTC", "1d", 33, 4_000, 2, Strategy(FOLLOW, 3, 1), 500),
    SampleBot("Range Walker", GEMINI, "LINK", "4h", 8, 2_200, 3, Strategy(FADE, 5, 1.5)),
    SampleBot("Weekend Project", GPT, "HYPE LINK", "1d", 21, 500, 4, Strategy(FOLLOW, 5, 3)),
)


def seed_public_bots(samples: tuple[SampleBot, ...] = SAMPLE_BOTS) -> None:
    """Create the `samples` that do not exist yet. Needs an application context."""
    existing_emails = set(db.session.scalars(select(User.email)))
    end = utc_now()
    for sample in samples:
        email = f"{sample.name.lower().replace(' ', '.')}@samples.tickwell.test"
        if email not in existing_emails:
            simulate_history(sample, email, end)
            db.session.commit()
    refresh_stale_rankings()


def build_settings(sample: SampleBot) -> BotSettings:
    symbols = sample.symbols.split()
    order_usd = Decimal(sample.equity_usd * sample.leverage // (4 * len(symbols)))
    stop_loss_pct = Decimal({"1h": 2, "4h": 3, "1d": 6}[sample.timeframe])
    is_fade = sample.strategy.direction == FADE
    return BotSettings(
        name=sample.name,
        prompt=sample.strategy.write_prompt(sample.timeframe),
        symbols=symbols,
        timeframes=[sample.timeframe],
        indicators=["rsi"] if is_fade else ["ema"],
        use_funding=sample.leverage > 3,
        frequency_min=TIMEFRAMES[sample.timeframe] // timedelta(minutes=1),
        sizing_value=order_usd,
        max_leverage=sample.leverage,
        stop_loss_pct=stop_loss_pct,
        take_profit_pct=stop_loss_pct if is_fade else None,
        max_exposure_usd=order_usd * (len(symbols) + 1),
        max_open_positions=len(symbols),
        max_daily_loss_pct=Decimal(5 * sample.leverage),
        model=sample.model[1],
        is_public=True,
    )


def create_owner_and_bot(sample: SampleBot, email: str) -> Bot:
    user = User(email=email, risk_accepted_at=utc_now())
    db.session.add(user)
    db.session.flush()
    bot = Bot(**asdict(build_settings(sample)), user_id=user.id, state=BotState.STOPPED)
    bot.starting_equity_usd = Decimal(sample.equity_usd)
    db.session.add(bot)
    db.session.flush()
    record_version(bot)
    return bot


def revise_strategy(bot: Bot, sample: SampleBot) -> Strategy:
    """Save a second version with a higher threshold, and orders that grow with a deposit."""
    strategy = replace(sample.strategy, threshold_pct=sample.strategy.threshold_pct + 0.2)
    revised = replace(sample, strategy=strategy, equity_usd=sample.equity_usd + sample.deposit_usd)
    for name, value in asdict(build_settings(revised)).items():
        setattr(bot, name, value)
    bot.version += 1
    record_version(bot)
    return strategy


def simulate_history(sample: SampleBot, email: str, end: datetime) -> None:
    step = min(TIMEFRAMES[sample.timeframe], MAX_STEP)
    start = get_last_close_time(sample.timeframe, end - timedelta(days=sample.age_days))
    step_count = (end - start) // step
    strategy = sample.strategy

    with time_machine.travel(start - timedelta(minutes=5), tick=False) as clock:
        bot = create_owner_and_bot(sample, email)
        clock.move_to(start)
        account = SimulatedLedger(bot, Decimal(sample.equity_usd))
        cycles = SimulatedCycles(account, sample.model[0])
        for index in range(step_count):
            at = start + index * step
            clock.move_to(at)
            account.update_prices()
            if index == step_count // 2:
                account.ledger.transfers_usd += sample.deposit_usd
                strategy = revise_strategy(bot, sample)
            if at == get_last_close_time(sample.timeframe, at):
                cycles.run_cycle(strategy)
            account.record_point()
            # A trigger fires before the next cycle, so that the timeline has one order.
            clock.move_to(at + step - timedelta(minutes=1))
            account.pay_funding(step)
            cycles.fire_triggers(step - timedelta(minutes=1))
        clock.shift(timedelta(seconds=30))
        for trade in list(account.open_trades.values()):
            cycles.close_between_cycles(trade, CloseCause.OWNER)
        account.record_point()
        cycles.store_snapshots_and_usage()
