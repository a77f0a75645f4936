import json

import pytest

from tests.providers.replies import build_request
from tickwell.providers import ProviderError


@pytest.fixture
def queue_recording(server, recordings_directory):
    def queue_recorded_response(file_name, status=200):
        server.queue_response((recordings_directory / "providers" / file_name).read_bytes(), status)

    return queue_recorded_response


def classify_call(client, endpoint):
    try:
        if endpoint.startswith("GET"):
            return "model_list" if client.list_models() else "no_models"
        client.generate_text(build_request())
    except ProviderError as error:
        return error.reason
    return "text"


def test_classifies_every_body_as_its_index_says(
    recordings_directory, queue_recording, create_provider_client
):
    entries = json.loads((recordings_directory / "providers/index.json").read_text())["files"]
    classifications = {}

    for entry in entries:
        queue_recording(entry["file"], entry["http_status"])
        # DeepSeek's Chat recordings are read by the one client that uses that wire format.
        is_chat = entry["endpoint"].endswith("/chat/completions")
        client = create_provider_client("openrouter" if is_chat else entry["provider"])
        classifications[entry["file"]] = classify_call(client, entry["endpoint"])

    assert classifications == {entry["file"]: entry["expected_classification"] for entry in entries}


@pytest.mark.parametrize(
    ("file_name", "expected_start"),
    [
        ("openai-commentary-then-final-answer.json", "Here are some"),
        ("anthropic-thinking-then-text.json", "**28 days.**"),
        ("gemini-thought-then-text.json", "4"),
        ("deepseek-structured-responses.json", '{"city"'),
        ("xai-structured-with-reasoning.json", '{"name"'),
    ],
)
def test_text_excludes_reasoning_and_commentary(
    queue_recording, create_provider_client, file_name, expected_start
):
    queue_recording(file_name)

    generation = create_provider_client(file_name.split("-")[0]).generate_text(build_request())

    assert generation.text.startswith(expected_start)


@pytest.mark.parametrize(
    ("provider", "text_model", "unusable_model"),
    [
        ("openai", "gpt-5.5", "gpt-realtime"),
        ("anthropic", "claude-opus-4-7", "claude-opus-4-20250514"),
        ("gemini", "gemini-3.5-flash", "lyria-3-pro-preview"),
        ("xai", "grok-3", "grok-imagine-video"),
        ("openrouter", "google/gemini-3.7-flash", "google/gemini-3.7-flash:batch"),
    ],
)
def test_lists_only_models_that_can_decide(
    queue_recording, create_provider_client, provider, text_model, unusable_model
):
    queue_recording(f"{provider}-models.json")

    model_ids = {model.id for model in create_provider_client(provider).list_models()}

    assert model_ids & {text_model, unusable_model} == {text_model}
