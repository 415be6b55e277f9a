from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_session_id, get_request_user
from accounts.errors import PremiumRequiredError
from accounts.services.entitlements import require_premium
from api.errors import NotAuthenticatedError, ValidationFailedError
from api.schema import BODY_ERRORS, describe_errors
from api.validation import validate_body
from sync.serializers.batches import (
    DownloadPageSerializer,
    DownloadQuerySerializer,
    UploadBatchSerializer,
    UploadResponseSerializer,
)
from sync.services import get_record_page, upsert_records


class IsPremium(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        require_premium(get_request_user(request))
        return True


class SyncView(APIView):
    permission_classes = (IsAuthenticated, IsPremium)

    @extend_schema(
        operation_id="downloadRecords",
        parameters=[DownloadQuerySerializer],
        responses={200: DownloadPageSerializer}
        | describe_errors(NotAuthenticatedError, PremiumRequiredError, ValidationFailedError),
    )
    def get(self, request: Request) -> Response:
        """Returns up to 500 records, tombstones included, that were written after `since`."""
        query = DownloadQuerySerializer().run_validation(request.query_params)
        page = get_record_page(get_request_user(request), **query)
        return Response(DownloadPageSerializer(page).data)

    @extend_schema(
        operation_id="uploadRecords",
        request=UploadBatchSerializer,
        responses={200: UploadResponseSerializer}
        | describe_errors(NotAuthenticatedError, PremiumRequiredError, *BODY_ERRORS),
    )
    def put(self, request: Request) -> Response:
        """Stores up to 200 records and 2 MiB. The strictly later `updatedAt` wins."""
        batch = validate_body(UploadBatchSerializer, request)["records"]
        results = upsert_records(get_request_user(request), batch, get_request_session_id(request))
        return Response(UploadResponseSerializer({"results": results}).data)
