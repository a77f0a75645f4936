from dataclasses import replace

import pytest

from dev.settings import build_command_settings
from tickwell.config import ConfigurationError


@pytest.mark.parametrize(
    ("name", "value"),
    [("request_rate_limit", "600"), ("log_level", "verbose"), ("metrics_token", "short")],
)
def test_an_invalid_setting_is_named(name, value):
    with pytest.raises(ConfigurationError, match=name.upper()):
        replace(build_command_settings(), **{name: value})
