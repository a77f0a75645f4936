"""The account as it would be after the plans accepted so far in one decision."""

from dataclasses import replace
from decimal import Decimal

from tickwell.risk.plans import CancelEntryPlan, ClosePlan, EntryPlan, MoveStopPlan, Plan
from tickwell.risk.state import AccountState, MarketState, RiskLimits


class ProjectedAccount:
    def __init__(self, limits: RiskLimits, account: AccountState, market: MarketState) -> None:
        self.limits = limits
        self.account = account
        self.market = market
        self.positions = dict(account.positions)
        self.resting_entries = dict(account.resting_entries)
        self.last_closed_at = dict(account.last_closed_at)
        self.free_margin_usd = account.free_margin_usd
        # Kept apart from positions and resting entries: whether these fill is unknown, so a
        # later action of the same decision cannot close or cancel them to free their exposure.
        self.planned_notionals: dict[str, Decimal] = {}

    def get_own_symbols(self) -> set[str]:
        return {*self.positions, *self.resting_entries, *self.planned_notionals}

    def get_exposure_usd(self) -> Decimal:
        notionals = list(self.planned_notionals.values())
        for symbol, position in self.positions.items():
            notionals.append(position.size * self.get_mark_price(symbol, position.entry_price))
        for symbol, entry in self.resting_entries.items():
            notionals.append(
                entry.size * max(entry.price, self.get_mark_price(symbol, entry.price))
            )
        return sum(notionals, Decimal(0))

    def get_mark_price(self, symbol: str, default_price: Decimal) -> Decimal:
        market = self.market.markets.get(symbol)
        return market.mark_price if market else default_price

    def get_sizing_price(self, symbol: str, limit_price: Decimal) -> Decimal:
        """Returns the highest price at which an entry can fill, on either side."""
        mark_price = self.market.markets[symbol].mark_price
        return max(limit_price, mark_price * (1 + self.limits.max_slippage_pct / 100))

    def get_trading_cost_rate(self) -> Decimal:
        return self.account.taker_fee_rate + self.limits.max_slippage_pct / 100

    def get_margin_rate(self, leverage: int) -> Decimal:
        """Returns the free margin that one USD of entry notional needs."""
        return Decimal(1) / leverage + self.get_trading_cost_rate()

    def apply_plan(self, plan: Plan) -> None:
        match plan:
            case EntryPlan():
                notional_usd = plan.size * self.get_sizing_price(plan.symbol, plan.limit_price)
                self.planned_notionals[plan.symbol] = notional_usd
                self.free_margin_usd -= notional_usd * self.get_margin_rate(plan.leverage)
            case ClosePlan():
                self.apply_close(plan)
            case MoveStopPlan():
                position = self.positions[plan.symbol]
                self.positions[plan.symbol] = replace(position, stop_price=plan.stop_price)
            case CancelEntryPlan():
                self.free_margin_usd += self.resting_entries.pop(plan.symbol).margin_usd

    def apply_close(self, plan: ClosePlan) -> None:
        position = self.positions.pop(plan.symbol)
        released_margin_usd = position.margin_usd * plan.size / position.size
        notional_usd = plan.size * self.get_mark_price(plan.symbol, position.entry_price)
        self.free_margin_usd += released_margin_usd - notional_usd * self.get_trading_cost_rate()
        if plan.is_full_close:
            self.last_closed_at[plan.symbol] = self.market.now
        else:
            self.positions[plan.symbol] = replace(
                position,
                size=position.size - plan.size,
                margin_usd=position.margin_usd - released_margin_usd,
            )
