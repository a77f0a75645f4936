"""Everything that the simulated exchange holds."""

from dataclasses import dataclass, field

from .faults import FaultQueue
from .markets import UNIVERSE
from .models import Account, Order
from .options import Options
from .prices import PriceFeed


@dataclass
class Records:
    """The part of the state that a state file keeps across restarts."""

    accounts: dict[str, Account] = field(default_factory=dict)
    account_address_by_agent: dict[str, str] = field(default_factory=dict)
    nonces_by_signer: dict[str, set[int]] = field(default_factory=dict)
    last_id: int = 40_000_000_000

    def allocate_id(self) -> int:
        self.last_id += 1
        return self.last_id


@dataclass
class State:
    records: Records = field(default_factory=Records)
    options: Options = field(default_factory=Options)
    prices: PriceFeed = field(default_factory=PriceFeed)
    faults: FaultQueue = field(default_factory=FaultQueue)
    delisted_coins: set[str] = field(
        default_factory=lambda: {market.name for market in UNIVERSE if market.is_delisted}
    )

    def register_order(self, account: Account, order: Order) -> None:
        order.oid = self.records.allocate_id()
        account.orders[order.oid] = account.open_orders[order.oid] = order

    def find_signer_account(self, signer: str) -> Account | None:
        """Return the account that `signer` may trade for: as its main wallet or a valid agent."""
        address = self.records.account_address_by_agent.get(signer, signer)
        account = self.records.accounts.get(address)
        if account and signer in account.agents and account.agents[signer].is_expired:
            return None
        return account
