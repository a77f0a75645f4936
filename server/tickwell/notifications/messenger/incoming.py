"""Answers the messages that people send to the Telegram bot."""

import logging

from tickwell.notifications.messenger import links, telegram

logger = logging.getLogger(__name__)

LINKED_REPLY = "Linked. Tickwell will report on your bots in this chat."
ALREADY_LINKED_REPLY = (
    "This chat is linked to a Tickwell account. You can change or end its messages in the app, "
    "under Settings > Notifications."
)
INVALID_CODE_REPLY = (
    "That is not a valid code, or it has expired. Get a new one in Tickwell, "
    "under Settings > Notifications, and send it here."
)


def process_updates() -> None:
    updates = telegram.fetch_updates()
    for update in updates:
        if update.message is not None:
            answer_message(update.message)
    if updates:
        telegram.acknowledge_updates(updates[-1].id)


def answer_message(message: telegram.IncomingMessage) -> None:
    if links.link_chat(message.chat_id, message.text.strip().removeprefix("/start")):
        reply = LINKED_REPLY
    elif links.resume_chat(message.chat_id):
        reply = ALREADY_LINKED_REPLY
    else:
        reply = INVALID_CODE_REPLY
    try:
        telegram.send_message(message.chat_id, reply)
    except telegram.TelegramError as error:
        # One unreachable chat must not prevent the acknowledgement of the batch.
        logger.warning("A Telegram reply was not sent: %s", error)
