"""Sends e-mail by SMTP, as plain text with an HTML alternative."""

from collections.abc import Sequence
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from html import escape

import aiosmtplib
from email_validator import validate_email

from zebulab.settings import Settings

SMTP_TIMEOUT_SECONDS = 8

HTML_TEMPLATE = """\
<div style="background:#F3F4F6;padding:24px;font:16px/1.5 Inter,Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border-radius:16px">
<p style="margin:0;color:#0F766E;font-size:21px;font-weight:700">{lab_name}</p>
{body}
<p style="margin:24px 0 0;color:#5B6472;font-size:13px">{lab_address}</p>
</div>
</div>
"""


class MailError(Exception):
    """The SMTP server is unreachable or refused the message."""


def render_html(settings: Settings, paragraphs: Sequence[str]) -> str:
    return HTML_TEMPLATE.format(
        lab_name=escape(settings.lab_name),
        lab_address=escape(settings.lab_address),
        body="\n".join(f'<p style="color:#111827">{escape(text)}</p>' for text in paragraphs),
    )


def sanitise_subject(subject: str) -> str:
    """EmailMessage decodes an RFC 2047 word, "=?…?=", and writes its line breaks as new headers."""
    return " ".join(subject.split()).replace("=?", "= ?")


async def send_mail(
    settings: Settings, *, recipient: str, subject: str, paragraphs: Sequence[str]
) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_from
    # An SMTP server without SMTPUTF8 accepts an international domain only as Punycode.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email
    message["Subject"] = sanitise_subject(subject)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].partition("@")[2])
    message.set_content("\n\n".join(paragraphs))
    message.add_alternative(render_html(settings, paragraphs), subtype="html")
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailError(f"SMTP delivery failed with {type(error).__name__}") from error
