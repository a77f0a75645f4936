from tests.acceptance.conftest import stack, stack_settings  # noqa: F401
