from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.throttles import UserWriteThrottle
from api.errors import NotAuthenticatedError, ThrottledError
from api.schema import describe_errors
from exports.serializers import ExportStateSerializer
from exports.services import get_export_state, request_export


class ExportThrottle(UserWriteThrottle):
    scope = "export_user"


def render_export_state(request: Request, status: int) -> Response:
    state = get_export_state(get_request_user(request))
    return Response(ExportStateSerializer(state, context={"request": request}).data, status=status)


class ExportView(APIView):
    throttle_classes = (ExportThrottle,)

    @extend_schema(
        operation_id="getExport",
        responses={200: ExportStateSerializer} | describe_errors(NotAuthenticatedError),
    )
    def get(self, request: Request) -> Response:
        """Returns the state of the newest export."""
        return render_export_state(request, status=200)

    @extend_schema(
        operation_id="requestExport",
        request=None,
        responses={202: ExportStateSerializer}
        | describe_errors(NotAuthenticatedError, ThrottledError),
    )
    def post(self, request: Request) -> Response:
        """Starts an export of the account's data, unless one is pending. Needs no entitlement."""
        request_export(get_request_user(request))
        return render_export_state(request, status=202)
