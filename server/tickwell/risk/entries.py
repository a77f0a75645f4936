"""Prices, leverage and size of an entry, trimmed to the owner's and the exchange's limits."""

from decimal import Decimal

from tickwell.exchange.liquidation import compute_liquidation_price
from tickwell.exchange.rounding import (
    MIN_ORDER_NOTIONAL_USD,
    round_price_down,
    round_price_up,
    round_size_down,
)
from tickwell.exchange.types import Market
from tickwell.risk.checks import CheckName, CheckRecorder, format_price, format_usd
from tickwell.risk.decision_format import Action, ActionType
from tickwell.risk.entry_permission import check_account, check_settings
from tickwell.risk.plans import EntryPlan
from tickwell.risk.projection import ProjectedAccount
from tickwell.risk.trigger_prices import compute_stop_price, compute_take_profit_price


def plan_entry(action: Action, state: ProjectedAccount, recorder: CheckRecorder) -> EntryPlan:
    is_long = action.action == ActionType.OPEN_LONG
    order_type = check_settings(action, is_long, state, recorder)
    check_account(action.symbol, state, recorder)

    limits, market = state.limits, state.market.markets[action.symbol]
    size_decimals = market.asset.size_decimals
    limit_price = choose_limit_price(action, is_long, market, limits.max_slippage_pct, recorder)
    # A limit price beyond the mark fills near the mark.
    expected_price = (min if is_long else max)(limit_price, market.mark_price)
    stop_price = compute_stop_price(expected_price, is_long, limits.stop_loss_pct, size_decimals)
    recorder.require_condition(
        CheckName.STOP_PRICE,
        stop_price < expected_price if is_long else stop_price > expected_price,
        f"Your stop-loss is smaller than one price step of {action.symbol}.",
        requested=stop_price,
    )

    leverage = trim_leverage(action, state, recorder)
    leverage = trim_leverage_for_stop(action, leverage, limit_price, stop_price, state, recorder)
    notional_usd = trim_notional(action, leverage, state, recorder)

    sizing_price = state.get_sizing_price(action.symbol, limit_price)
    size = round_size_down(notional_usd / sizing_price, size_decimals)
    order_value_usd = size * min(limit_price, market.mark_price)
    recorder.require_condition(
        CheckName.MINIMUM_SIZE,
        order_value_usd >= MIN_ORDER_NOTIONAL_USD,
        f"The order would be {format_usd(order_value_usd)}, below the exchange's minimum of "
        f"{format_usd(MIN_ORDER_NOTIONAL_USD)}.",
        requested=order_value_usd,
        limit=MIN_ORDER_NOTIONAL_USD,
    )
    return EntryPlan(
        symbol=action.symbol,
        is_long=is_long,
        order_type=order_type,
        size=size,
        limit_price=limit_price,
        expected_price=expected_price,
        leverage=leverage,
        stop_price=stop_price,
        take_profit_price=compute_take_profit_price(
            expected_price, is_long, limits.take_profit_pct, size_decimals
        ),
        reason=action.reason or "",
    )


def choose_limit_price(
    action: Action, is_long: bool, market: Market, slippage_pct: Decimal, recorder: CheckRecorder
) -> Decimal:
    side = 1 if is_long else -1
    round_price = round_price_down if is_long else round_price_up
    size_decimals = market.asset.size_decimals
    worst_price = round_price(market.mark_price * (1 + side * slippage_pct / 100), size_decimals)
    if action.order_type != "limit":
        return worst_price

    price = round_price(action.price or Decimal(0), size_decimals)
    if price == 0:
        recorder.reject_action(CheckName.LIMIT_PRICE, "The limit order has no price.")
    recorder.require_condition(
        CheckName.LIMIT_PRICE,
        side * price <= side * worst_price,
        f"The limit price of {format_price(price)} is more than {slippage_pct.normalize():f}% "
        f"worse than the market price of {format_price(market.mark_price)}.",
        requested=price,
        limit=worst_price,
    )
    return price


def get_sizing_limit(state: ProjectedAccount, leverage: int) -> Decimal:
    if state.limits.sizing_mode == "fixedUsd":
        return state.limits.sizing_value
    return max(Decimal(0), state.account.equity_usd) * state.limits.sizing_value / 100 * leverage


def get_asset_max_leverage(action: Action, leverage: int, state: ProjectedAccount) -> int:
    """Returns the limit of the margin tier for the largest order that `leverage` permits."""
    notional_usd = min(get_sizing_limit(state, leverage), state.limits.max_exposure_usd)
    if action.notional_usd is not None:
        notional_usd = min(notional_usd, action.notional_usd)
    return state.market.markets[action.symbol].asset.get_max_leverage(notional_usd)


def trim_leverage(action: Action, state: ProjectedAccount, recorder: CheckRecorder) -> int:
    requested = 1 if action.leverage is None else action.leverage
    if requested < 1:
        recorder.reject_action(CheckName.LEVERAGE, "Leverage must be at least 1x.", requested)
    bot_limit = state.limits.max_leverage
    limit = min(bot_limit, get_asset_max_leverage(action, min(requested, bot_limit), state))
    limit_name = "Your limit" if limit == bot_limit else f"The exchange's limit for {action.symbol}"
    leverage = min(requested, limit)
    note = f"Asked for {requested}x. {limit_name} is {limit}x."
    recorder.record_trim(CheckName.LEVERAGE, requested, leverage, limit, note)
    return leverage


def trim_leverage_for_stop(
    action: Action,
    requested: int,
    limit_price: Decimal,
    stop_price: Decimal,
    state: ProjectedAccount,
    recorder: CheckRecorder,
) -> int:
    """Lowers leverage until the stop comes before liquidation, even after the worst fill."""
    side = 1 if action.action == ActionType.OPEN_LONG else -1
    for leverage in range(requested, 0, -1):
        liquidation_price = compute_liquidation_price(
            size=Decimal(side),
            entry_price=limit_price,
            margin_usd=limit_price * (Decimal(1) / leverage - state.account.taker_fee_rate),
            max_leverage=get_asset_max_leverage(action, leverage, state),
        )
        if liquidation_price is None or side * liquidation_price < side * stop_price:
            note = (
                f"At {requested}x liquidation would come before the stop. Lowered to {leverage}x."
            )
            recorder.record_trim(CheckName.LIQUIDATION, requested, leverage, None, note)
            return leverage
    recorder.reject_action(
        CheckName.LIQUIDATION, "Liquidation would come before the stop even at 1x.", requested
    )


def trim_notional(
    action: Action, leverage: int, state: ProjectedAccount, recorder: CheckRecorder
) -> Decimal:
    sizing_limit = get_sizing_limit(state, leverage)
    requested = sizing_limit if action.notional_usd is None else action.notional_usd
    within_sizing = min(requested, sizing_limit)
    note = f"Asked for {format_usd(requested)}. Your order limit is {format_usd(sizing_limit)}."
    recorder.record_trim(CheckName.ORDER_SIZE, requested, within_sizing, sizing_limit, note)

    # The exposure check reports totals, as in "$2,500 of $5,000".
    exposure, exposure_limit = state.get_exposure_usd(), state.limits.max_exposure_usd
    exposure_left = max(Decimal(0), exposure_limit - exposure)
    within_exposure = min(within_sizing, exposure_left)
    note = (
        f"Only {format_usd(exposure_left)} of your {format_usd(exposure_limit)} "
        "exposure limit is free."
    )
    recorder.record_trim(
        CheckName.EXPOSURE,
        exposure + within_sizing,
        exposure + within_exposure,
        exposure_limit,
        note,
    )

    # No limit value is recorded: free margin would reveal positions that are not the bot's.
    affordable = max(Decimal(0), state.free_margin_usd) / state.get_margin_rate(leverage)
    within_margin = min(within_exposure, affordable)
    note = f"Free margin covers only {format_usd(within_margin)} at {leverage}x, after fees."
    recorder.record_trim(CheckName.MARGIN, within_exposure, within_margin, None, note)
    return within_margin
