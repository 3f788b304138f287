"""The interface to the SMS gateway, and its adapter for Kannel's `sendsms` HTTP interface."""

import logging
from typing import Protocol

import httpx

from kirkit.core.settings import Settings
from kirkit.domain.sms import SmsStatus, is_gsm_text

logger = logging.getLogger(__name__)

GATEWAY_TIMEOUT_SECONDS = 15
GSM_CODING, UCS2_CODING = "0", "2"
# The two bodies of Kannel's 202 response: handed to an SMS centre, or stored until one is connected.
STATUS_BY_REPLY_CODE = {"0": SmsStatus.SENT, "3": SmsStatus.QUEUED}


class SmsSender(Protocol):
    async def send(self, to: str, body: str) -> SmsStatus:
        """Make one attempt to send `body` to the E.164 number `to`. QUEUED means that the gateway holds it."""


class KannelSmsSender:
    def __init__(self, *, url: str, username: str, password: str, sender: str) -> None:
        self._url = url
        self._account_parameters = {"username": username, "password": password, "from": sender}
        # A bare transport: httpx's client logs each URL, which here holds the password and the message.
        self._transport = httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))

    async def send(self, to: str, body: str) -> SmsStatus:
        coding = GSM_CODING if is_gsm_text(body) else UCS2_CODING
        request = httpx.Request(
            "GET",
            self._url,
            params=self._account_parameters | {"to": to, "text": body, "charset": "UTF-8", "coding": coding},
            extensions={"timeout": httpx.Timeout(GATEWAY_TIMEOUT_SECONDS).as_dict()},
        )
        try:
            response = await self._transport.handle_async_request(request)
            await response.aread()
        except httpx.TransportError as error:
            logger.warning("The request to KANNEL_URL failed: %r", error)
            return SmsStatus.FAILED
        if response.status_code != httpx.codes.ACCEPTED:
            logger.warning("Kannel refused a message with status %d: %.200s", response.status_code, response.text)
            return SmsStatus.FAILED
        return STATUS_BY_REPLY_CODE.get(response.text.partition(":")[0], SmsStatus.SENT)


def build_sms_sender(settings: Settings) -> SmsSender | None:
    url, username, password, sender = values = (
        settings.kannel_url,
        settings.kannel_username,
        settings.kannel_password,
        settings.kannel_sender,
    )
    if url and username and password and sender:
        return KannelSmsSender(url=url, username=username, password=password.get_secret_value(), sender=sender)
    if any(values):
        raise ValueError("KANNEL_URL, KANNEL_USERNAME, KANNEL_PASSWORD and KANNEL_SENDER must be set together")
    return None
