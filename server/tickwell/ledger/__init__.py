"""The record of each bot's orders, fills, funding and transfers, and the results they give."""
