"""The error base class, and the errors that any route can return. Users see `message`."""

from typing import Any, ClassVar

from rest_framework.exceptions import APIException


class ApiError(APIException):
    status_code = 400
    code: ClassVar[str]
    message: str

    def __init__(self) -> None:
        super().__init__(self.message, self.code)

    def get_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message}


class ValidationFailedError(ApiError):
    code = "validation_failed"
    message = "Check what you entered and try again."

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__()
        self.field_errors = field_errors

    def get_body(self) -> dict[str, Any]:
        return {**super().get_body(), "fieldErrors": self.field_errors}


class MalformedRequestError(ApiError):
    code = "malformed_request"
    message = "Ironweek couldn't read that. Update the app and try again."


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    message = "You're signed out. Sign in again to keep syncing."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "Ironweek couldn't find that. Update the app and try again."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "Ironweek can't do that. Update the app and try again."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "That's too much to send at once."


class ThrottledError(ApiError):
    status_code = 429
    code = "throttled"
    message = "Too many tries. Wait a while and try again."


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = "Something went wrong on our side. Your log is safe on this phone."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "That isn't available right now. Try again in a few minutes."
