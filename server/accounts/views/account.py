"""The /account routes."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.errors import InvalidReceiptError, ReceiptInUseError
from accounts.serializers import AccountSerializer, ReceiptSerializer
from accounts.services.deletion import delete_account
from accounts.services.entitlements import save_purchase, verify_receipt
from accounts.throttles import ReceiptThrottle
from api.errors import NotAuthenticatedError, ThrottledError
from api.schema import BODY_ERRORS, describe_errors
from api.validation import validate_body


class AccountView(APIView):
    @extend_schema(
        operation_id="getAccount",
        responses={200: AccountSerializer} | describe_errors(NotAuthenticatedError),
    )
    def get(self, request: Request) -> Response:
        """Returns the account with its current entitlement."""
        return Response(AccountSerializer(get_request_user(request)).data)

    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None} | describe_errors(NotAuthenticatedError),
    )
    def delete(self, request: Request) -> Response:
        """Deletes the account with its sessions, records and exports, and mails a confirmation."""
        delete_account(get_request_user(request))
        return Response(status=204)


class EntitlementView(APIView):
    throttle_classes = (ReceiptThrottle,)

    @extend_schema(
        operation_id="uploadReceipt",
        request=ReceiptSerializer,
        responses={200: AccountSerializer}
        | describe_errors(
            InvalidReceiptError,
            ReceiptInUseError,
            NotAuthenticatedError,
            ThrottledError,
            *BODY_ERRORS,
        ),
    )
    def put(self, request: Request) -> Response:
        """Verifies a store receipt, and returns the account with the resulting entitlement."""
        user = get_request_user(request)
        save_purchase(user, verify_receipt(**validate_body(ReceiptSerializer, request)))
        return Response(AccountSerializer(user).data)
