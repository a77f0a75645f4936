"""The test login's bots. Their markets differ, because bots on one account cannot share one."""

from decimal import Decimal

from tickwell.bots.settings import BotSettings, SizingMode

MOMENTUM_BOT = BotSettings(
    name="Momentum Scout",
    prompt=(
        "You trade short bursts of momentum.\n\n"
        "Entry: go long when the 1m price is above its EMA 20 and the 15m trend agrees; go short "
        "in the opposite case. Take the market with the clearer move. Skip it if RSI is above 75 "
        "or below 25.\n\n"
        "Managing: once a trade is halfway to its target, move the stop to the entry price. Close "
        "when the price falls back through the EMA 20.\n\n"
        "A round trip costs about 0.09% in fees, so do nothing when the move is smaller than that."
    ),
    symbols=["BTC", "ETH"],
    timeframes=["1m", "15m"],
    indicators=["ema", "rsi"],
    frequency_min=1,
    sizing_value=Decimal(1500),
    max_leverage=5,
    stop_loss_pct=Decimal("0.6"),
    take_profit_pct=Decimal("1.2"),
    max_exposure_usd=Decimal(3000),
    max_daily_loss_pct=Decimal(3),
    reentry_cooldown_min=2,
    model="claude-haiku-5-5",
    is_public=True,
)

RANGE_BOT = BotSettings(
    name="Range Keeper",
    prompt=(
        "You trade quiet markets that move within a range.\n\n"
        "Entry: only when the 1h ADX is below 20. Place a limit buy at the lower Bollinger Band "
        "when RSI is below 35, or a limit sell at the upper band when RSI is above 65.\n\n"
        "Managing: close at the middle band. Cancel an entry still unfilled after an hour.\n\n"
        "If ADX rises above 25 the range is breaking: close the position and wait."
    ),
    symbols=["SOL", "LINK"],
    timeframes=["15m", "1h"],
    indicators=["rsi", "bollinger", "adx"],
    use_funding=True,
    sizing_value=Decimal(600),
    max_leverage=3,
    take_profit_pct=Decimal(3),
    max_exposure_usd=Decimal(1200),
    max_open_positions=2,
    model="claude-sonnet-5-6",
)

SWING_BOT = BotSettings(
    name="Weekly Swing",
    prompt=(
        "You hold long positions for days, in the direction of the daily trend.\n\n"
        "Entry: buy a pullback to the 4h EMA 20 while the daily EMA 20 is above the EMA 50. Do not "
        "enter in the four hours before an inflation or jobs report, or when funding is above "
        "0.01% an hour.\n\n"
        "Managing: trail the stop two ATR below the latest 4h close. Close on a daily close below "
        "the EMA 50. A headline alone is never a reason to trade."
    ),
    symbols=["HYPE", "AVAX", "DOGE"],
    timeframes=["4h", "1d"],
    indicators=["ema", "atr"],
    use_news=True,
    use_calendar=True,
    use_funding=True,
    frequency_min=240,
    sizing_mode=SizingMode.PCT_EQUITY,
    sizing_value=Decimal(5),
    stop_loss_pct=Decimal(6),
    max_exposure_usd=Decimal(2000),
    max_open_positions=2,
    max_daily_loss_pct=Decimal(4),
    allow_short=False,
    reentry_cooldown_min=240,
    model="claude-opus-5-6",
)
