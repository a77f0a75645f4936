"""Requests built from openapi.json, so that a new route is covered without a new test.

A request is a dictionary with the keys "path", "query", "header" and "body". A location is a
tuple of keys into it, such as ("body", "variants", 0, "providerKeyId").
"""

import json
import re
from copy import deepcopy
from dataclasses import dataclass
from urllib.parse import quote

from dev.openapi import OPENAPI_PATH

DESCRIPTION = json.loads(OPENAPI_PATH.read_text())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    requires_sign_in: bool
    # The schema of a whole request.
    schema: dict

    def __str__(self):
        return f"{self.method} {self.path}"


def resolve_schema(schema):
    """Follow a reference, and select the alternative of a nullable schema that is not null."""
    if "$ref" in schema:
        return resolve_schema(DESCRIPTION["components"]["schemas"][schema["$ref"].split("/")[-1]])
    alternatives = schema.get("anyOf") or schema.get("allOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def build_request_schema(parameters, operation):
    parts = {name: {"properties": {}, "required": []} for name in ("path", "query", "header")}
    for parameter in parameters:
        parts[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
        if parameter.get("required"):
            parts[parameter["in"]]["required"].append(parameter["name"])
    if "requestBody" in operation:
        parts["body"] = operation["requestBody"]["content"]["application/json"]["schema"]
    return {"properties": parts, "required": list(parts)}


OPERATIONS = [
    Operation(
        method.upper(),
        path,
        "security" in operation,
        build_request_schema(
            item.get("parameters", []) + operation.get("parameters", []), operation
        ),
    )
    for path, item in DESCRIPTION["paths"].items()
    for method, operation in item.items()
    if method != "parameters"
]


def list_locations(schema, location=()):
    """Yield (location, schema) for every field and list item below `schema`."""
    schema = resolve_schema(schema)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        yield (*location, key), resolve_schema(child)
        yield from list_locations(child, (*location, key))


def build_request(schema, values, field_name=None):
    """Fill each field that `values` names, and each other required one, with a valid value."""
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("type") == "integer":
        return 1
    if "items" in schema:
        return [build_request(schema["items"], values, field_name)]
    if "properties" not in schema:
        raise LookupError(f"Add a valid {field_name!r} to `values` in tests/security/conftest.py")
    request = {}
    for name, child in schema["properties"].items():
        if name in values:
            request[name] = values[name]
        elif name in schema.get("required", ()) or has_named_field(child, values):
            request[name] = build_request(child, values, name)
    return request


def has_named_field(schema, values):
    return any(location[-1] in values for location, _ in list_locations(schema))


def replace_value(container, location, value):
    """Return a copy of `container` with `value` at `location`. Missing parents are created."""
    if not location:
        return value
    key, *rest = location
    if key == 0:
        return [replace_value(container[0] if container else None, rest, value)]
    container = deepcopy(container or {})
    return container | {key: replace_value(container.get(key), rest, value)}


def format_parameter(value):
    if isinstance(value, list):
        return ",".join(map(format_parameter, value))
    return value if isinstance(value, str) else json.dumps(value)


def encode_parameter(value):
    return quote(format_parameter(value), safe="", errors="surrogatepass")


def send_request(client, operation, request):
    path = re.sub(
        r"{(\w+)}", lambda match: encode_parameter(request["path"][match[1]]), operation.path
    )
    query = "&".join(
        f"{name}={encode_parameter(value)}" for name, value in request["query"].items()
    )
    # A WSGI server presents a header's bytes as Latin-1, and a line break cannot be part of one.
    headers = {
        name: " ".join(
            format_parameter(value).encode(errors="replace").decode("latin-1").splitlines()
        )
        for name, value in request["header"].items()
    }
    body = json.dumps(request["body"]) if "body" in request else None
    return client.open(
        path,
        method=operation.method,
        query_string=query,
        headers=headers,
        data=body,
        content_type=body and "application/json",
    )
