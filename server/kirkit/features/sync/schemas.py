from typing import Any, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from kirkit.core.errors import ApiError
from kirkit.core.schemas import Name, Schema, Timestamp, Token

MAX_MUTATIONS_PER_REQUEST = 200


class Mutation(Schema):
    """Only `id` is validated with the request, so that one invalid mutation does not block its batch."""

    id: UUID
    type: SkipValidation[str]
    occurred_at: SkipValidation[str]
    payload: SkipValidation[dict[str, Any]]


class MutationHeader(Schema):
    type: Name
    occurred_at: Timestamp


class SyncRequest(Schema):
    sent_at: Timestamp
    mutations: list[Mutation] = Field(max_length=MAX_MUTATIONS_PER_REQUEST)
    # Edits with the same device_id apply in queue order. Without it, that holds only within one request.
    device_id: UUID | None = None


class UnsentPaymentsRequest(SyncRequest):
    refresh_token: Token


class MutationResult(Schema):
    id: UUID
    status: Literal["applied", "rejected"]
    error: ApiError | None


class SyncResponse(Schema):
    results: list[MutationResult]


class LiveAuthentication(Schema):
    access_token: Token
