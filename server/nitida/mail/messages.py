"""Builds the three e-mails, each with a text part and an HTML part."""

from datetime import timedelta
from email.message import EmailMessage
from email.policy import SMTP
from typing import NamedTuple

from nitida.enums import Locale
from nitida.localization import load_strings, render_template
from nitida.models import ProblemReportRecord, PropertyRecord, WorkerRecord

MAX_LISTED_TASKS = 20


class TaskLink(NamedTuple):
    property_name: str
    city: str
    url: str


def build_message(
    template_name: str, locale: Locale, *, recipient: str, subject: str, **context: object
) -> EmailMessage:
    # 7bit: the message must pass through relays that do not offer 8BITMIME.
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["To"] = recipient.strip()
    # A property name can contain a line break, or "=?", which starts an RFC 2047 encoded word.
    message["Subject"] = " ".join(subject.split()).replace("=?", "= ?")
    text = render_template(f"{template_name}.txt", locale, **context)
    html = render_template(f"{template_name}.html", locale, subject=subject, **context)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


def build_code_message(worker: WorkerRecord, *, code: str, lifetime: timedelta) -> EmailMessage:
    # The text has no greeting by name: mail apps that offer to copy the code take the first digits.
    return build_message(
        "sign_in_code",
        worker.locale,
        recipient=worker.email,
        subject=load_strings(worker.locale)["code"]["subject"],
        code=code,
        minutes=lifetime // timedelta(minutes=1),
    )


def build_assignment_message(worker: WorkerRecord, links: list[TaskLink]) -> EmailMessage:
    strings = load_strings(worker.locale)["assignment"]
    subject = strings["subject_one" if len(links) == 1 else "subject_many"]
    return build_message(
        "assignment",
        worker.locale,
        recipient=worker.email,
        subject=subject.format(count=len(links), property=links[0].property_name),
        name=worker.display_name,
        links=links[:MAX_LISTED_TASKS],
        unlisted_count=max(len(links) - MAX_LISTED_TASKS, 0),
    )


def build_report_message(
    report: ProblemReportRecord,
    *,
    recipient: str,
    locale: Locale,
    worker: WorkerRecord,
    property_record: PropertyRecord | None,
    photos: list[bytes],
) -> EmailMessage:
    """`property_record` is None when the back office has deleted the property."""
    strings = load_strings(locale)["report"]
    property_name, address = str(report.property_id), ""
    if property_record:
        property_name = property_record.name
        address = (
            f", {property_record.address_line}, {property_record.postcode} {property_record.city}"
        )
    message = build_message(
        "report",
        locale,
        recipient=recipient,
        subject=strings["subject_urgent" if report.urgent else "subject"].format(
            category=strings["categories"][report.category], property=property_name
        ),
        description=report.description,
        fields=[
            (strings["category"], strings["categories"][report.category]),
            (strings["property"], property_name + address),
            (strings["worker"], f"{worker.display_name} ({worker.email.strip()})"),
            (strings["time"], f"{report.reported_at:%Y-%m-%d %H:%M %Z}"),
            (strings["task"], report.task_id),
        ],
        missing_photo_count=max(report.photo_count - len(photos), 0),
    )
    message["Reply-To"] = worker.email.strip()
    for number, photo in enumerate(photos, start=1):
        message.add_attachment(photo, "image", "jpeg", filename=f"photo-{number}.jpg")
    return message
