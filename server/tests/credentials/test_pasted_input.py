import pytest
from marshmallow import ValidationError

from tickwell.credentials.schemas import ExchangeConnectionInputSchema, ProviderKeyInputSchema

ADDRESS = "0x" + "7a" * 20
PRIVATE_KEY = "0x" + "1b" * 32
WORDS = ["legal", "winner", "thank", "year", "wave", "face"] * 2


def load_connection(**overrides):
    body = {"accountAddress": ADDRESS, "apiWalletPrivateKey": PRIVATE_KEY, **overrides}
    return ExchangeConnectionInputSchema().load(body)


def load_provider_key(**overrides):
    return ProviderKeyInputSchema().load({"provider": "openai", "key": "sk-abcdef", **overrides})


@pytest.mark.parametrize(
    "paste",
    [
        lambda text: f"  {text}\n",
        lambda text: f'"{text}"',
        lambda text: f"\ufeff“{text}”\u200b",
        lambda text: text.removeprefix("0x"),
        lambda text: text.upper(),
        lambda text: f"{text[:20]}\n{text[20:]}",
    ],
    ids=["spaces", "quotes", "invisible", "no prefix", "uppercase", "wrapped"],
)
def test_pasted_hex_loads_like_clean_hex(paste):
    loaded = load_connection(accountAddress=paste(ADDRESS), apiWalletPrivateKey=paste(PRIVATE_KEY))

    assert loaded == {"account_address": ADDRESS, "api_wallet_private_key": PRIVATE_KEY}


@pytest.mark.parametrize("field", ["accountAddress", "apiWalletPrivateKey"])
@pytest.mark.parametrize(
    "phrase",
    [
        " ".join(WORDS),
        ",".join(WORDS * 2),
        "\n".join(f"{number}. {word}" for number, word in enumerate(WORDS, start=1)),
    ],
    ids=["12 words", "24 with commas", "numbered"],
)
def test_refuses_a_recovery_phrase(field, phrase):
    with pytest.raises(ValidationError, match="Only an API wallet key is accepted"):
        load_connection(**{field: phrase})


@pytest.mark.parametrize(
    ("field", "text", "expected_message"),
    [
        ("accountAddress", PRIVATE_KEY, "looks like a private key"),
        ("accountAddress", ADDRESS[:-1], "40 letters and digits"),
        ("apiWalletPrivateKey", ADDRESS, "This is an address"),
        ("apiWalletPrivateKey", PRIVATE_KEY[:-1], "64 letters and digits"),
        ("apiWalletPrivateKey", "0" * 64, "64 letters and digits"),
    ],
)
def test_names_what_is_wrong_with_a_connection_field(field, text, expected_message):
    with pytest.raises(ValidationError) as failure:
        load_connection(**{field: text})

    assert expected_message in failure.value.messages[field][0]


@pytest.mark.parametrize("text", [" sk-abcdef\n", "'sk-abcdef'", "Bearer sk-abcdef"])
def test_a_pasted_ai_key_loads_like_a_clean_one(text):
    assert load_provider_key(key=text)["key"] == "sk-abcdef"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (PRIVATE_KEY, "wallet key"),
        (" ".join(WORDS), "no spaces"),
        ("sk-abc…def", "special characters"),
        ("abcd", "whole key"),
        ("k" * 513, "whole key"),
    ],
)
def test_names_what_is_wrong_with_an_ai_key(text, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        load_provider_key(key=text)


def test_refuses_a_label_that_contains_the_key():
    with pytest.raises(ValidationError, match="not encrypted"):
        load_provider_key(label="sk-abcdef")
