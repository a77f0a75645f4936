import smtplib

import pytest
import requests


def send_mail(standins, recipient, text):
    with smtplib.SMTP("127.0.0.1", standins.smtp_port, local_hostname="localhost") as smtp:
        smtp.sendmail("sender@example.com", recipient, f"Subject: Hello\r\n\r\n{text}")


def test_mail_is_listed_by_recipient_newest_first(standins, call_control):
    send_mail(standins, "Ada@example.com", "First")
    send_mail(standins, "other@example.com", "Other")
    send_mail(standins, "ada@example.com", "Second")

    items = call_control("GET", "/mail?to=ada@example.com").json()["items"]

    assert [item["text"] for item in items] == ["Second\n", "First\n"]


def test_inbox_links_addresses_and_escapes_markup(standins):
    send_mail(standins, "ada@example.com", "<b> http://127.0.0.1:8000/auth/link?token=abc")

    page = requests.get(f"{standins.url}/inbox", timeout=5).text

    assert '&lt;b&gt; <a href="http://127.0.0.1:8000/auth/link?token=abc"' in page


def test_mail_is_refused_while_down(standins):
    standins.mailbox.set_down()

    with pytest.raises(smtplib.SMTPDataError):
        send_mail(standins, "ada@example.com", "Lost")
