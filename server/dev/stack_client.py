"""Acts as a bot owner on a running stack, for acceptance tests and benchmarks."""

import json
import re
import secrets
from typing import Any

import requests

from dev.processes import wait_until
from dev.stack import DevelopmentStack

REQUEST_TIMEOUT_SECONDS = 30


class JsonClient:
    def __init__(self, base_url: str) -> None:
        self.base_url = base_url
        self.headers: dict[str, str] = {}

    def send(self, method: str, path: str, body: Any = None) -> requests.Response:
        return requests.request(
            method,
            self.base_url + path,
            json=body,
            headers=self.headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def call(self, method: str, path: str, body: Any = None) -> Any:
        """Return the decoded body. Raises requests.HTTPError unless the request succeeds."""
        response = self.send(method, path, body)
        if not response.ok:
            raise requests.HTTPError(f"{method} {path}: {response.status_code} {response.text}")
        return response.json() if response.content else None


class Owner:
    """One user. `api` calls the API as that user; `control` calls the stand-ins' controls."""

    def __init__(self, stack: DevelopmentStack) -> None:
        self.api = JsonClient(stack.api_url)
        self.control = JsonClient(f"{stack.standins_url}/control")
        self.email = f"owner-{secrets.token_hex(6)}@tickwell.test"
        self.api_key = f"dev-{secrets.token_hex(16)}"
        self.model_settings: dict[str, str] = {}
        self.account_address: str | None = None

    def request_sign_in_token(self) -> str:
        """Return the token of a newly mailed sign-in link."""
        path = f"/mail?to={self.email}"
        old_mails = self.control.call("GET", path)["items"]
        self.api.call("POST", "/auth/request", {"email": self.email})
        (mail,) = wait_until(
            lambda: [m for m in self.control.call("GET", path)["items"] if m not in old_mails]
        )
        return re.findall(r"token=([\w-]+)", mail["text"])[0]

    def sign_in(self) -> None:
        """Sign in through the mailed link and accept the risk warning."""
        session = self.api.call("POST", "/auth/verify", {"token": self.request_sign_in_token()})
        self.api.headers["Authorization"] = f"Bearer {session['sessionToken']}"
        self.api.call("PATCH", "/me", {"riskAccepted": True})

    def add_provider_key(self) -> None:
        body = {"provider": "openai", "label": "Main key", "key": self.api_key}
        key_id = self.api.call("POST", "/provider-keys", body)["id"]
        self.api.call("POST", f"/provider-keys/{key_id}/test")
        models = self.api.call("GET", f"/provider-keys/{key_id}/models")["items"]
        self.model_settings = {"providerKeyId": key_id, "model": models[0]["id"]}

    def connect_exchange(self, equity_usd: int = 10_000) -> None:
        account = self.control.call("POST", "/accounts", {"equityUsd": equity_usd})
        body = {name: account[name] for name in ("accountAddress", "apiWalletPrivateKey")}
        self.api.call("PUT", "/exchange-connection", body)
        self.account_address = account["accountAddress"]

    def create_bot(self, **settings: Any) -> str:
        """Return the id of a new stopped bot. `settings` has the API's camelCase names."""
        defaults = {
            "name": "Trend follower",
            "prompt": "Follow the trend and exit when it reverses.",
            "symbols": ["BTC"],
        }
        return self.api.call("POST", "/bots", {**defaults, **self.model_settings, **settings})["id"]

    def queue_actions(self, *actions: dict[str, Any]) -> None:
        """Make the model's next reply a decision with these actions."""
        text = json.dumps({"summary": "A queued decision.", "actions": actions})
        self.control.call("POST", "/replies", {"apiKey": self.api_key, "text": text})

    def get_exchange_account(self) -> dict[str, Any]:
        return self.control.call("GET", f"/accounts/{self.account_address}")

    def list_decisions(self, bot_id: str) -> list[dict[str, Any]]:
        return self.api.call("GET", f"/bots/{bot_id}/decisions?limit=100")["items"]

    def wait_for_decision(self, decision_id: str) -> dict[str, Any]:
        """Return the whole decision once it is no longer pending."""
        path = f"/decisions/{decision_id}"
        wait_until(lambda: self.api.call("GET", path)["status"] != "pending")
        return self.api.call("GET", path)

    def start_bot(self, bot_id: str) -> dict[str, Any]:
        """Start the bot on the server and return the decision of its first cycle."""
        previous_ids = {decision["id"] for decision in self.list_decisions(bot_id)}
        self.api.call("POST", f"/bots/{bot_id}/start")
        new_decisions = wait_until(
            lambda: [
                decision
                for decision in self.list_decisions(bot_id)
                if decision["id"] not in previous_ids and not decision["event"]
            ]
        )
        return self.wait_for_decision(new_decisions[-1]["id"])
