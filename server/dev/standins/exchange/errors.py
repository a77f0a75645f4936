class MalformedRequestError(Exception):
    """The body does not deserialize; answered with HTTP 422."""


class ActionError(Exception):
    """The whole action failed; answered with HTTP 200 and status `err`."""
