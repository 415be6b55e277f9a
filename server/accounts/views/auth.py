"""The /auth routes."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import errors
from accounts.authentication import get_request_session_id, get_request_user
from accounts.serializers import (
    AuthResultSerializer,
    CredentialsSerializer,
    GoogleCredentialsSerializer,
    PasswordResetConfirmationSerializer,
    PasswordResetRequestSerializer,
)
from accounts.services.passwords import confirm_password_reset, request_password_reset
from accounts.services.sessions import refresh_session, revoke_session
from accounts.services.sign_in import sign_in_with_google, sign_in_with_password, sign_up
from accounts.throttles import AuthIpThrottle, PasswordResetEmailThrottle, SignInEmailThrottle
from api.errors import NotAuthenticatedError, ThrottledError
from api.schema import BODY_ERRORS, describe_errors
from api.validation import validate_body
from api.views import PublicView

PUBLIC_ERRORS = (*BODY_ERRORS, ThrottledError)


class SignupView(PublicView):
    throttle_classes = (AuthIpThrottle, SignInEmailThrottle)

    @extend_schema(
        operation_id="signUp",
        request=CredentialsSerializer,
        responses={201: AuthResultSerializer}
        | describe_errors(errors.EmailTakenError, *PUBLIC_ERRORS),
    )
    def post(self, request: Request) -> Response:
        """Creates an account and signs in to it."""
        result = sign_up(**validate_body(CredentialsSerializer, request))
        return Response(AuthResultSerializer(result).data, status=201)


class LoginView(PublicView):
    throttle_classes = (AuthIpThrottle, SignInEmailThrottle)

    @extend_schema(
        operation_id="logIn",
        request=CredentialsSerializer,
        responses={200: AuthResultSerializer}
        | describe_errors(errors.InvalidCredentialsError, *PUBLIC_ERRORS),
    )
    def post(self, request: Request) -> Response:
        """Signs in with an email and a password."""
        result = sign_in_with_password(**validate_body(CredentialsSerializer, request))
        return Response(AuthResultSerializer(result).data)


class GoogleLoginView(PublicView):
    throttle_classes = (AuthIpThrottle,)

    @extend_schema(
        operation_id="logInWithGoogle",
        request=GoogleCredentialsSerializer,
        responses={200: AuthResultSerializer}
        | describe_errors(
            errors.InvalidGoogleTokenError, errors.PasswordSignInRequiredError, *PUBLIC_ERRORS
        ),
    )
    def post(self, request: Request) -> Response:
        """Signs in with a Google ID token, and creates the account on first use."""
        result = sign_in_with_google(**validate_body(GoogleCredentialsSerializer, request))
        return Response(AuthResultSerializer(result).data)


class RefreshView(APIView):
    @extend_schema(
        operation_id="refreshSession",
        request=None,
        responses={200: AuthResultSerializer} | describe_errors(NotAuthenticatedError),
    )
    def post(self, request: Request) -> Response:
        """Extends the session and returns a new token. The old one stays valid until it expires."""
        result = refresh_session(get_request_user(request), get_request_session_id(request))
        return Response(AuthResultSerializer(result).data)


class LogoutView(APIView):
    @extend_schema(
        operation_id="logOut",
        request=None,
        responses={204: None} | describe_errors(NotAuthenticatedError),
    )
    def post(self, request: Request) -> Response:
        """Revokes every token of this session."""
        revoke_session(get_request_user(request), get_request_session_id(request))
        return Response(status=204)


class PasswordResetView(PublicView):
    throttle_classes = (AuthIpThrottle, PasswordResetEmailThrottle)

    @extend_schema(
        operation_id="requestPasswordReset",
        request=PasswordResetRequestSerializer,
        responses={204: None} | describe_errors(*PUBLIC_ERRORS),
    )
    def post(self, request: Request) -> Response:
        """Mails a reset code. The response is the same for an unknown email."""
        request_password_reset(**validate_body(PasswordResetRequestSerializer, request))
        return Response(status=204)


class PasswordResetConfirmView(PublicView):
    throttle_classes = (AuthIpThrottle,)

    @extend_schema(
        operation_id="confirmPasswordReset",
        request=PasswordResetConfirmationSerializer,
        responses={200: AuthResultSerializer}
        | describe_errors(errors.InvalidResetCodeError, *PUBLIC_ERRORS),
    )
    def post(self, request: Request) -> Response:
        """Sets the new password, revokes all sessions and starts a new one."""
        body = validate_body(PasswordResetConfirmationSerializer, request)
        return Response(AuthResultSerializer(confirm_password_reset(**body)).data)
