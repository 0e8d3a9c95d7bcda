from email.message import EmailMessage
from pathlib import Path
from time import time_ns

from ochava.core.runtime import MailTransport


def create_file_transport(output_directory: Path) -> MailTransport:
    """Write each message to an .eml file instead of sending it."""

    def write_message(message: EmailMessage) -> None:
        output_directory.mkdir(parents=True, exist_ok=True)
        (output_directory / f"{time_ns()}.eml").write_bytes(message.as_bytes())

    return write_message
