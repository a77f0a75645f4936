"""Checks of control input, so that a misspelled option fails instead of doing nothing."""

from dataclasses import fields
from typing import Any, Literal, Union, get_args, get_origin


def validate_fields(instance: Any) -> None:
    """Raise ValueError if a field of the dataclass `instance` does not match its annotation."""
    for field in fields(instance):
        value = getattr(instance, field.name)
        if not _matches_type(value, field.type):
            raise ValueError(f"{field.name} must be {field.type}, got {value!r}")


def _matches_type(value: Any, annotation: Any) -> bool:
    if get_origin(annotation) is Literal:
        return value in get_args(annotation)
    if get_origin(annotation) is Union:
        return any(_matches_type(value, member) for member in get_args(annotation))
    return isinstance(value, annotation)
