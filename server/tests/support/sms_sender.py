from kirkit.domain.sms import SmsStatus


class FakeSmsSender:
    """Records each attempt as (to, body), and answers with `result`, or raises it if it is an exception."""

    def __init__(self):
        self.messages = []
        self.result = SmsStatus.SENT

    async def send(self, to, body):
        self.messages.append((to, body))
        if isinstance(self.result, BaseException):
            raise self.result
        return self.result
