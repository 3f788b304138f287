from contextlib import suppress
from dataclasses import replace

import pytest
from sqlalchemy import func, select, update

from kirkit.adapters.email_sender import build_email_message
from kirkit.adapters.registry import build_production_adapters
from kirkit.core.clock import get_now
from kirkit.features.messaging.emails import deliver_pending_emails, queue_email
from kirkit.models.email import PendingEmail


async def send_email(client, runtime=None, error=None):
    async with client.runtime.database.open_transaction() as session:
        is_queued = queue_email(
            runtime or client.runtime,
            session,
            client.actor.business_id,
            to="a@example.com",
            subject="Davet",
            body="Kod",
        )
        if error:
            raise error
    return is_queued


async def run_retry(runtime):
    async with runtime.database.open_transaction() as session:
        await session.execute(update(PendingEmail).values(next_attempt_at=get_now()))
    await deliver_pending_emails(runtime)


async def count_pending_emails(runtime):
    async with runtime.database.open_snapshot() as session:
        return await session.scalar(select(func.count()).select_from(PendingEmail))


async def test_delivered_email_leaves_no_copy(admin_client, adapters, runtime):
    await send_email(admin_client)

    assert (len(adapters.email_sender.messages), await count_pending_emails(runtime)) == (1, 0)


async def test_rolled_back_transaction_sends_nothing(admin_client, adapters, runtime):
    with suppress(LookupError):
        await send_email(admin_client, error=LookupError())

    await deliver_pending_emails(runtime)

    assert adapters.email_sender.messages == []


async def test_refused_email_is_retried(admin_client, adapters, runtime):
    adapters.email_sender.is_failing = True
    await send_email(admin_client)
    adapters.email_sender.is_failing = False

    await run_retry(runtime)

    assert [message.subject for message in adapters.email_sender.messages] == ["Davet"]


async def test_email_is_dropped_after_eight_attempts(admin_client, adapters, runtime):
    adapters.email_sender.is_failing = True
    await send_email(admin_client)
    pending_counts = []

    for _ in range(7):
        await run_retry(runtime)
        pending_counts.append(await count_pending_emails(runtime))

    assert pending_counts == [1, 1, 1, 1, 1, 1, 0]


async def test_nothing_is_queued_without_a_mail_server(admin_client, adapters, runtime):
    is_queued = await send_email(admin_client, replace(runtime, adapters=replace(adapters, email_sender=None)))

    assert (is_queued, await count_pending_emails(runtime)) == (False, 0)


def test_line_break_in_a_subject_adds_no_header():
    message = build_email_message("Kirkit <kirkit@example.com>", "a@example.com", "Moda\r\nBcc: b@example.com", "")

    assert (message["Subject"], message["Bcc"]) == ("Moda Bcc: b@example.com", None)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"smtp_host": "mail.example.com", "smtp_from": "kirkit@example.com"}, "require REDIS_URL"),
        ({"smtp_from": "kirkit@example.com"}, "SMTP_HOST and SMTP_FROM"),
        ({"kannel_username": "kirkit"}, "must be set together"),
    ],
)
def test_partial_configuration_stops_the_start(settings, fields, expected_text):
    with pytest.raises(ValueError, match=expected_text):
        build_production_adapters(settings.model_copy(update=fields))
