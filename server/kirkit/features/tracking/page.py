import secrets
from dataclasses import dataclass
from datetime import date

from fastapi.responses import HTMLResponse

from kirkit.core.templates import render_template
from kirkit.domain.languages import Language
from kirkit.domain.stages import STAGE_SEQUENCE, OrderStage
from kirkit.features.tracking.service import TrackedOrder
from kirkit.features.tracking.texts import TEXTS

CONTENT_SECURITY_POLICY = "default-src 'none'; img-src * data:; connect-src 'self'; style-src 'unsafe-inline'"
PRIVACY_HEADERS = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex, nofollow"}


@dataclass(frozen=True)
class TimelineStep:
    name: str
    # The CSS class: done, current, upcoming or cancelled.
    state: str
    date_text: str


def format_date(order: TrackedOrder, day: date | None) -> str:
    if day is None:
        return ""
    text = f"{day.day} {TEXTS[order.language].month_names.split()[day.month - 1]}"
    return text if day.year == order.today.year else f"{text} {day.year}"


def format_planned_date(order: TrackedOrder, day: date | None) -> str:
    if day is None:
        return ""
    texts = TEXTS[order.language]
    relative_texts = {0: texts.planned_today, 1: texts.planned_tomorrow}
    return relative_texts.get((day - order.today).days, texts.planned_on.format(date=format_date(order, day)))


def build_step(order: TrackedOrder, stage: OrderStage) -> TimelineStep:
    tracking = order.tracking
    name = TEXTS[order.language].stage_names[stage]
    planned_dates = {OrderStage.PICKUP: tracking.pickup_date, OrderStage.DELIVERED: tracking.delivery_date}
    if stage is OrderStage.CANCELLED:
        return TimelineStep(name, "cancelled", format_date(order, tracking.stage_dates.get(stage)))
    if STAGE_SEQUENCE.index(stage) > STAGE_SEQUENCE.index(tracking.stage):
        return TimelineStep(name, "upcoming", format_planned_date(order, planned_dates.get(stage)))
    if tracking.stage is OrderStage.PICKUP:
        return TimelineStep(name, "current", format_planned_date(order, tracking.pickup_date))
    state = "current" if stage is tracking.stage and stage is not OrderStage.DELIVERED else "done"
    if stage is OrderStage.PICKUP:
        # The items may have been collected before the planned date.
        washing_date = tracking.stage_dates.get(OrderStage.WASHING, tracking.pickup_date)
        return TimelineStep(name, state, format_date(order, min(tracking.pickup_date, washing_date)))
    return TimelineStep(name, state, format_date(order, tracking.stage_dates.get(stage)))


def render_page(template_name: str, status_code: int, language: Language, **values: object) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    policy = f"{CONTENT_SECURITY_POLICY}; script-src 'nonce-{nonce}'"
    html = render_template(template_name, language=language, texts=TEXTS[language], nonce=nonce, **values)
    return HTMLResponse(html, status_code, PRIVACY_HEADERS | {"Content-Security-Policy": policy})


def render_order_page(order: TrackedOrder) -> HTMLResponse:
    stages = [OrderStage.CANCELLED] if order.tracking.stage is OrderStage.CANCELLED else STAGE_SEQUENCE
    steps = [build_step(order, stage) for stage in stages]
    return render_page(
        "tracking/order.html", 200, order.language, order=order.tracking, module=order.module, steps=steps
    )


def render_unknown_page(accept_language: str) -> HTMLResponse:
    """No business is known, so the browser's language decides."""
    language = Language.TR if accept_language.lower().startswith("tr") else Language.EN
    return render_page("tracking/unknown.html", 404, language)
