from dataclasses import asdict, dataclass

from flask import current_app
from flask_mail import Message
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

APP_URL_PREFIX = "daymark://"

templates = Environment(
    loader=PackageLoader("daymark.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


@dataclass(frozen=True)
class MailContent:
    """The plain text of a message with one action, which opens the screen at `action_path`."""

    subject: str
    introduction: str
    action_label: str
    action_path: str
    validity: str
    footnote: str


def render_message(recipient: str, content: MailContent) -> Message:
    public_url = current_app.config["PUBLIC_URL"]
    values = asdict(content) | {
        "logo_url": f"{public_url}/icon-192.png",
        "web_url": f"{public_url}/{content.action_path}",
        "app_url": APP_URL_PREFIX + content.action_path,
    }
    return Message(
        # A name can contain line breaks, which would end the header.
        subject=" ".join(content.subject.split()),
        recipients=[recipient],
        body=templates.get_template("action.txt").render(values),
        html=templates.get_template("action.html").render(values),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
