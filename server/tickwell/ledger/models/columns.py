"""Column types that the ledger's models share."""

from decimal import Decimal
from typing import Annotated

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import mapped_column

from tickwell.database import ID_LENGTH

Symbol = Annotated[str, mapped_column(String(32))]
Total = Annotated[Decimal, mapped_column(default=Decimal(0))]
Count = Annotated[int, mapped_column(default=0)]
# Not a foreign key: its check would share-lock the account's row, and the lock holder's later
# update of that row would then deadlock with any process that is waiting for the account.
AccountId = Annotated[str, mapped_column(String(ID_LENGTH))]
LedgerId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("ledgers.id", ondelete="CASCADE"))
]
TradeId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("trades.id", ondelete="CASCADE"))
]
