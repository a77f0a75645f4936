"""Whether the exchange accepts a price or a size."""

from tickwell.exchange.rounding import round_price_down, round_size_down


def is_valid_price(price, size_decimals):
    return price > 0 and round_price_down(price, size_decimals) == price


def is_valid_size(size, size_decimals):
    return size > 0 and round_size_down(size, size_decimals) == size
