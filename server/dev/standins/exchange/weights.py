"""Request weight, and its limit per IP address."""

import math
from collections import Counter, defaultdict, deque

from .options import Options
from .units import MINUTE_MS, get_time_ms

DEFAULT_INFO_WEIGHT = 20
INFO_WEIGHTS = {
    "allMids": 2,
    "l2Book": 2,
    "clearinghouseState": 2,
    "spotClearinghouseState": 2,
    "orderStatus": 2,
    "userRole": 60,
}
ROWS_PER_WEIGHT = {
    "candleSnapshot": 60,
    "userFillsByTime": 20,
    "userFunding": 20,
    "userNonFundingLedgerUpdates": 20,
}
BATCH_ITEMS_PER_WEIGHT = 40


def compute_row_weight(options: Options, request_type: str, row_count: int) -> int:
    if request_type == "userNonFundingLedgerUpdates" and not options.ledger_rows_add_weight:
        return 0
    round_weight = math.ceil if options.row_weight_rounding == "up" else math.floor
    return round_weight(row_count / ROWS_PER_WEIGHT.get(request_type, math.inf))


class WeightMeter:
    def __init__(self) -> None:
        self.weight_by_type: Counter[str] = Counter()
        self.request_count_by_type: Counter[str] = Counter()
        self.rate_limited_count = 0
        self._charges_by_ip: defaultdict[str, deque[tuple[int, int]]] = defaultdict(deque)

    def admit_request(self, options: Options, ip: str, request_type: str, weight: int) -> bool:
        self.request_count_by_type[request_type] += 1
        now_ms = get_time_ms()
        elapsed_ms = now_ms % MINUTE_MS if options.weight_window == "fixed" else MINUTE_MS - 1
        charges = self._charges_by_ip[ip]
        # The upper bound discards charges from before a test moved the clock back.
        while charges and not now_ms - elapsed_ms <= charges[0][0] <= now_ms:
            charges.popleft()
        limit = options.weight_limit
        if limit is not None and sum(charge for _, charge in charges) + weight > limit:
            self.rate_limited_count += 1
            return False
        self.charge_weight(ip, request_type, weight)
        return True

    def charge_weight(self, ip: str, request_type: str, weight: int) -> None:
        self.weight_by_type[request_type] += weight
        self._charges_by_ip[ip].append((get_time_ms(), weight))
