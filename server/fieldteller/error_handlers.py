"""Maps exceptions to JSON error responses."""

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from starlette.exceptions import HTTPException

from fieldteller.errors import ApiError, ErrorCode, FieldError
from fieldteller.storage_errors import register_conflict_handler, register_unavailable_handler

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}


def create_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    details = {to_camel(name): value for name, value in error.details.items()}
    body = {"errorCode": error.code, "message": error.message, **details}
    return JSONResponse(jsonable_encoder(body), status_code or error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default body echoes the submitted values, which include passwords and PINs.
        field_errors = [
            FieldError(field=_get_field_name(issue["loc"]), code=issue["type"]) for issue in error.errors()
        ]
        message = "invalid fields: " + ", ".join(f"{issue.field} ({issue.code})" for issue in field_errors)
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message, field_errors=field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, error.detail), error.status_code)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "unexpected server error"), 500)

    conflict_error = ApiError(ErrorCode.ID_CONFLICT, "a concurrent request stored this record")
    register_conflict_handler(app, lambda: create_error_response(conflict_error))
    unavailable_error = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "storage is unavailable")
    register_unavailable_handler(app, lambda: create_error_response(unavailable_error))


def _get_field_name(location: tuple[str | int, ...]) -> str:
    """Return the innermost field name, skipping list indexes."""
    return next(part for part in reversed(location) if isinstance(part, str))
