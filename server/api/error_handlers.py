"""Converts DRF's and Django's exceptions to the API's one error shape."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from api import errors
from api.validation import flatten_errors

logger = logging.getLogger(__name__)

ERROR_CLASSES: dict[type[Exception], type[errors.ApiError]] = {
    exceptions.ParseError: errors.MalformedRequestError,
    exceptions.UnsupportedMediaType: errors.MalformedRequestError,
    exceptions.NotAcceptable: errors.MalformedRequestError,
    exceptions.NotAuthenticated: errors.NotAuthenticatedError,
    exceptions.AuthenticationFailed: errors.NotAuthenticatedError,
    exceptions.MethodNotAllowed: errors.MethodNotAllowedError,
    exceptions.Throttled: errors.ThrottledError,
    RequestDataTooBig: errors.PayloadTooLargeError,
}


def convert_exception(exception: Exception) -> errors.ApiError | None:
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return errors.ValidationFailedError(flatten_errors(exception.detail))
    if isinstance(exception, OperationalError):
        logger.error("The database is unavailable.", exc_info=exception)
        return errors.ServiceUnavailableError()
    for exception_class, error_class in ERROR_CLASSES.items():
        if isinstance(exception, exception_class):
            return error_class()
    return None


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Returns None for an unexpected exception, which Django then logs and answers with 500."""
    error = convert_exception(exception)
    if error is None:
        return None
    # DRF's handler sets the WWW-Authenticate and Retry-After headers.
    response = exception_handler(exception, context) or Response()
    response.status_code = error.status_code
    response.data = error.get_body()
    return response


def render_error(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(error.get_body(), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(errors.MalformedRequestError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(errors.ServerError())
