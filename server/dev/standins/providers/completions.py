"""Successful generation responses in the four wire formats."""

import time
import uuid
from dataclasses import dataclass
from typing import Literal

from .catalog import MODELS, Json
from .prompts import Prompt

Finish = Literal["complete", "truncated", "refused"]

CHARACTERS_PER_TOKEN = 4
REFUSAL_TEXT = "I can't help with that request."


def count_tokens(text: str) -> int:
    return len(text) // CHARACTERS_PER_TOKEN + 1


@dataclass(frozen=True)
class Completion:
    prompt: Prompt
    text: str
    finish: Finish

    @property
    def input_tokens(self) -> int:
        return count_tokens(self.prompt.system + self.prompt.user)

    @property
    def output_tokens(self) -> int:
        return count_tokens(self.text)

    @property
    def cost_usd(self) -> float:
        price = MODELS[self.prompt.provider].get(self.prompt.model)
        return price.compute_cost(self.input_tokens, self.output_tokens) if price else 0

    def select_reason(self, complete: str, truncated: str, refused: str) -> str:
        return {"complete": complete, "truncated": truncated, "refused": refused}[self.finish]


def render_completion(path: str, completion: Completion) -> Json:
    renderers = {
        "responses": _render_response,
        "chat/completions": _render_chat_completion,
        "messages": _render_anthropic_message,
    }
    return renderers.get(path, _render_gemini_content)(completion)


def _render_response(completion: Completion) -> Json:
    content: Json = {"type": "output_text", "text": completion.text, "annotations": []}
    if completion.finish == "refused":
        content = {"type": "refusal", "refusal": REFUSAL_TEXT}
    status = completion.select_reason("completed", "incomplete", "completed")
    usage = {
        "input_tokens": completion.input_tokens,
        "input_tokens_details": {"cached_tokens": 0},
        "output_tokens": completion.output_tokens,
        "output_tokens_details": {"reasoning_tokens": 0},
        "total_tokens": completion.input_tokens + completion.output_tokens,
    }
    if completion.prompt.provider == "xai":
        usage["cost_in_usd_ticks"] = round(completion.cost_usd * 1e10)
    return {
        "id": f"resp_{uuid.uuid4().hex}",
        "object": "response",
        "created_at": int(time.time()),
        "model": completion.prompt.model,
        "status": status,
        "error": None,
        "incomplete_details": {"reason": "max_output_tokens"} if status == "incomplete" else None,
        "output": [
            {"type": "reasoning", "summary": []},
            {"type": "message", "role": "assistant", "status": status, "content": [content]},
        ],
        "usage": usage,
    }


def _render_chat_completion(completion: Completion) -> Json:
    message = {"role": "assistant", "content": completion.text, "refusal": None}
    if completion.finish == "refused":
        message |= {"content": None, "refusal": REFUSAL_TEXT}
    finish_reason = completion.select_reason("stop", "length", "stop")
    return {
        "id": f"gen-{uuid.uuid4().hex}",
        "object": "chat.completion",
        "created": int(time.time()),
        "model": completion.prompt.model,
        "choices": [{"index": 0, "finish_reason": finish_reason, "message": message}],
        "usage": {
            "prompt_tokens": completion.input_tokens,
            "prompt_tokens_details": {"cached_tokens": 0},
            "completion_tokens": completion.output_tokens,
            "completion_tokens_details": {"reasoning_tokens": 0},
            "total_tokens": completion.input_tokens + completion.output_tokens,
            "cost": completion.cost_usd,
        },
    }


def _render_anthropic_message(completion: Completion) -> Json:
    is_refused = completion.finish == "refused"
    return {
        "id": f"msg_{uuid.uuid4().hex}",
        "type": "message",
        "role": "assistant",
        "model": completion.prompt.model,
        "content": [] if is_refused else [{"type": "text", "text": completion.text}],
        "stop_reason": completion.select_reason("end_turn", "max_tokens", "refusal"),
        "usage": {
            "input_tokens": completion.input_tokens,
            "cache_creation_input_tokens": 0,
            "cache_read_input_tokens": 0,
            "output_tokens": completion.output_tokens,
            "output_tokens_details": {"thinking_tokens": 0},
        },
    }


def _render_gemini_content(completion: Completion) -> Json:
    content = {"role": "model", "parts": [{"text": completion.text}]}
    candidate = {
        "index": 0,
        "content": {} if completion.finish == "refused" else content,
        "finishReason": completion.select_reason("STOP", "MAX_TOKENS", "SAFETY"),
    }
    return {
        "responseId": uuid.uuid4().hex,
        "modelVersion": completion.prompt.model,
        "candidates": [candidate],
        "usageMetadata": {
            "promptTokenCount": completion.input_tokens,
            "candidatesTokenCount": completion.output_tokens,
            "totalTokenCount": completion.input_tokens + completion.output_tokens,
        },
    }
