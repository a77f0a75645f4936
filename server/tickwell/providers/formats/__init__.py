"""One module per wire format. Each implements WireFormat."""

from typing import Protocol

from tickwell.providers.formats import anthropic, chat, gemini, responses
from tickwell.providers.formats.reply import Reply
from tickwell.providers.types import GenerationRequest, JsonObject, Provider


class WireFormat(Protocol):
    def build_headers(self, api_key: str) -> dict[str, str]: ...

    def build_request(self, request: GenerationRequest) -> tuple[str, JsonObject]:
        """Return the URL path and the JSON body."""

    def parse_reply(self, body: JsonObject) -> Reply: ...


WIRE_FORMATS: dict[Provider, WireFormat] = {
    Provider.OPENAI: responses,
    Provider.XAI: responses,
    Provider.DEEPSEEK: responses,
    Provider.OPENROUTER: chat,
    Provider.ANTHROPIC: anthropic,
    Provider.GEMINI: gemini,
}
