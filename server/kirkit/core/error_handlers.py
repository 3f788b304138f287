import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from kirkit.core.errors import ApplicationError, ErrorCode, describe_validation_errors

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}


def build_error_response(status_code: int, code: ErrorCode, message: str) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == 401 else None
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    """Answer every error with `{code, message}`."""

    @app.exception_handler(ApplicationError)
    async def handle_application_error(_: Request, error: ApplicationError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(422, ErrorCode.INVALID_DATA, describe_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_DATA)
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unreachable or busy")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(500, ErrorCode.INTERNAL_ERROR, "Unexpected error; see the server log")
