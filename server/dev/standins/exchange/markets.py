"""The simulated universe and its tick and lot sizes."""

from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal

MAX_PRICE_DECIMALS = 6
SIGNIFICANT_FIGURES = 5


@dataclass(frozen=True)
class Market:
    name: str
    size_decimals: int
    max_leverage: int
    base_price: float
    daily_volatility: float
    daily_volume_usd: float
    is_delisted: bool = False
    only_isolated: bool = False

    @property
    def maintenance_rate(self) -> Decimal:
        return Decimal(1) / (2 * self.max_leverage)

    @property
    def price_decimals(self) -> int:
        return MAX_PRICE_DECIMALS - self.size_decimals

    def get_tick_size(self, price: Decimal) -> Decimal:
        exponent = max(price.adjusted() - SIGNIFICANT_FIGURES + 1, -self.price_decimals)
        return Decimal(1).scaleb(min(exponent, 0))

    def round_price(self, price: Decimal | float) -> Decimal:
        exact_price = Decimal(price)
        return exact_price.quantize(self.get_tick_size(exact_price))

    def round_size(self, size: Decimal | float) -> Decimal:
        return Decimal(size).quantize(Decimal(1).scaleb(-self.size_decimals), ROUND_DOWN)


# The delisted market precedes SOL, so a client that indexes a filtered universe fails.
UNIVERSE = (
    Market("BTC", 5, 40, 97_000, 0.022, 2.8e9),
    Market("ETH", 4, 25, 3_400, 0.030, 1.4e9),
    Market("ATOM", 2, 5, 6.4, 0.040, 4e6),
    Market("MATIC", 1, 20, 0.38, 0.040, 0, is_delisted=True),
    Market("SOL", 2, 20, 190, 0.038, 5.2e8),
    Market("AVAX", 2, 10, 36, 0.042, 2.4e7),
    Market("BNB", 3, 10, 690, 0.024, 3.8e7),
    Market("ARB", 1, 10, 0.74, 0.048, 1.1e7),
    Market("DOGE", 0, 10, 0.33, 0.046, 7.5e7),
    Market("LINK", 1, 10, 21, 0.040, 2.9e7),
    Market("kPEPE", 0, 10, 0.018, 0.058, 4.6e7),
    Market("XRP", 0, 20, 2.3, 0.036, 1.6e8),
    Market("HYPE", 2, 10, 38, 0.050, 3.9e8),
    Market("TRB", 2, 3, 58, 0.055, 2e6, only_isolated=True),
)
MARKETS = {market.name: market for market in UNIVERSE}
