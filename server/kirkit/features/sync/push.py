"""Applies a device's queued mutations, each exactly once and in its own transaction."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic import ValidationError

from kirkit.core.clock import get_now
from kirkit.core.database import DATABASE_OUTAGE_ERRORS
from kirkit.core.errors import ApiError, ApplicationError, ErrorCode, InvalidDataError, describe_validation_errors
from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Actor
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import MutationHandler, WriteContext, WriteOrigin, open_write, require_writable
from kirkit.features.sync.registry import MUTATION_HANDLERS
from kirkit.features.sync.schemas import Mutation, MutationHeader, MutationResult, SyncRequest
from kirkit.models.mutation import ProcessedMutation

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Batch:
    runtime: Runtime
    actor: Actor
    device_id: UUID
    sent_at: datetime
    received_at: datetime


@dataclass(frozen=True)
class Command:
    """A validated mutation."""

    handler: MutationHandler[Any]
    payload: Schema
    origin: WriteOrigin


def build_batch(runtime: Runtime, actor: Actor, request: SyncRequest) -> Batch:
    return Batch(runtime, actor, request.device_id or uuid4(), request.sent_at, received_at=get_now())


def parse_command(batch: Batch, mutation: Mutation) -> Command:
    try:
        header = MutationHeader.model_validate(mutation)
        handler = MUTATION_HANDLERS.get(header.type)
        if handler is None:
            raise ApplicationError(ErrorCode.UNKNOWN_MUTATION_TYPE, f"Unknown mutation type {header.type!r}")
        payload = handler.payload_schema.model_validate(mutation.payload, from_attributes=False)
    except ValidationError as error:
        raise InvalidDataError(describe_validation_errors(error.errors())) from error
    # Both times come from the device's clock, so their difference is right even when that clock is not.
    age = max(batch.sent_at - header.occurred_at, timedelta())
    return Command(handler, payload, WriteOrigin(mutation.id, batch.device_id, batch.received_at - age))


def build_result(processed: ProcessedMutation) -> MutationResult:
    if processed.error_code is None:
        return MutationResult(id=processed.id, status="applied", error=None)
    error = ApiError(code=processed.error_code, message=processed.error_message)
    return MutationResult(id=processed.id, status="rejected", error=error)


async def get_processed_mutation(context: WriteContext, mutation_id: UUID) -> ProcessedMutation | None:
    return await context.session.get(ProcessedMutation, {"user_id": context.actor.user_id, "id": mutation_id})


async def find_stored_result(context: WriteContext, mutation_id: UUID) -> MutationResult | None:
    processed = await get_processed_mutation(context, mutation_id)
    if processed is None:
        return None
    result = build_result(processed)
    # Undo the version increment, so that a replay notifies no device.
    await context.session.rollback()
    return result


def store_result(context: WriteContext, mutation_id: UUID, error: ApplicationError | None) -> MutationResult:
    processed = ProcessedMutation(id=mutation_id, business_id=context.business.id, user_id=context.actor.user_id)
    if error is not None:
        processed.error_code, processed.error_message = error.code, error.message
    context.session.add(processed)
    return build_result(processed)


async def apply_command(batch: Batch, command: Command) -> MutationResult:
    async with open_write(batch.runtime, batch.actor, command.origin) as context:
        if stored_result := await find_stored_result(context, command.origin.mutation_id):
            return stored_result
        require_writable(context)
        await command.handler.apply(context, command.payload)
        return store_result(context, command.origin.mutation_id, None)


async def reject_mutation(
    batch: Batch, mutation_id: UUID, command: Command | None, error: ApplicationError
) -> MutationResult:
    async with open_write(batch.runtime, batch.actor, command.origin if command else None) as context:
        # A concurrent duplicate may have stored a result since the failed attempt released the lock.
        if stored_result := await find_stored_result(context, mutation_id):
            return stored_result
        if command and command.handler.on_rejected:
            await command.handler.on_rejected(context, command.payload, error)
        return store_result(context, mutation_id, error)


async def process_mutation(batch: Batch, mutation: Mutation) -> MutationResult:
    command = None
    try:
        command = parse_command(batch, mutation)
        return await apply_command(batch, command)
    except ApplicationError as error:
        return await reject_mutation(batch, mutation.id, command, error)


async def push_mutations(runtime: Runtime, actor: Actor, request: SyncRequest) -> list[MutationResult]:
    """Return one result per mutation. An unexpected error ends the list, and the device keeps the rest queued."""
    batch = build_batch(runtime, actor, request)
    results = []
    for mutation in request.mutations:
        try:
            results.append(await process_mutation(batch, mutation))
        except DATABASE_OUTAGE_ERRORS:
            # Answered as 503, because the device counts a missing result against the mutation itself.
            raise
        except Exception:
            logger.exception("Mutation %s of user %s failed unexpectedly", mutation.id, actor.user_id)
            break
    return results
