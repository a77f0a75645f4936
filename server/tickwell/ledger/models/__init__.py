from tickwell.ledger.models.ledgers import EquityPoint, Ledger, TradingAccount, Transfer
from tickwell.ledger.models.orders import Fill, Order, OrderRole, OrderSide, OrderStatus, OrderType
from tickwell.ledger.models.trades import (
    ACTIVE_TRADE_STATUSES,
    CloseCause,
    FundingPayment,
    Trade,
    TradeSide,
    TradeStatus,
)

__all__ = [
    "ACTIVE_TRADE_STATUSES",
    "CloseCause",
    "EquityPoint",
    "Fill",
    "FundingPayment",
    "Ledger",
    "Order",
    "OrderRole",
    "OrderSide",
    "OrderStatus",
    "OrderType",
    "Trade",
    "TradeSide",
    "TradeStatus",
    "TradingAccount",
    "Transfer",
]
