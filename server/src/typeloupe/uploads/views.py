"""Endpoints that store and delete crops."""

from flask import Response

from typeloupe.api.blueprints import create_blueprint, describe_error
from typeloupe.api.schemas import DeviceHeader
from typeloupe.uploads import services
from typeloupe.uploads.schemas import UploadForm, UploadPath, UploadResponse

blueprint = create_blueprint("uploads")


@blueprint.post(
    "/uploads",
    responses={
        201: UploadResponse,
        413: describe_error("request_too_large"),
        415: describe_error("unsupported_image_format"),
        422: describe_error(
            "invalid_request", "invalid_image", "image_too_large", "invalid_corners"
        ),
    },
)
def upload_crop(header: DeviceHeader, form: UploadForm) -> Response:
    """Store a crop, after correcting its perspective when corners are given."""
    upload_key = services.create_upload(header.device_id, form.image.read(), form.get_warp())
    return UploadResponse(remote_image_key=upload_key).create_response(201)


@blueprint.delete("/uploads/<remoteImageKey>", responses={204: None})
def delete_upload(header: DeviceHeader, path: UploadPath) -> Response:
    """Remove a crop and its results. Also succeeds when the crop is already gone."""
    services.delete_upload(header.device_id, path.remote_image_key)
    return Response(status=204)


@blueprint.delete("/uploads", responses={204: None})
def delete_all_uploads(header: DeviceHeader) -> Response:
    """Remove everything stored for the device."""
    services.delete_device_uploads(header.device_id)
    return Response(status=204)
