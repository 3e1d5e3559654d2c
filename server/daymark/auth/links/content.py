"""The wording of the invitation and reset messages."""

from daymark.auth.links.models import AccountLink, LinkPurpose
from daymark.mail.messages import MailContent
from daymark.organization.service import get_organization
from daymark.users.models import User


def build_mail_content(link: AccountLink, recipient: User, code: str) -> MailContent:
    organization_name = get_organization().name
    if link.purpose == LinkPurpose.PASSWORD_RESET:
        return MailContent(
            subject="Reset your Daymark password",
            introduction=f"Hello {recipient.name}, we received a request to reset the password of "
            f"your account at {organization_name}. Choosing a new one signs you out on your "
            "other devices.",
            action_label="Choose a new password",
            action_path=f"reset-password?code={code}",
            validity="This link works once and expires in 1 hour.",
            footnote="Didn’t ask for this? You can ignore it. Your password is unchanged.",
        )

    inviter_name = link.inviter.name if link.inviter else organization_name
    activity = (
        "plan visits and follow your team’s day"
        if recipient.is_admin
        else "see your visits, confirm your arrival and fill in checklists"
    )
    return MailContent(
        subject=f"Join {organization_name} on Daymark",
        introduction=f"{inviter_name} has invited you to Daymark, where you {activity}. "
        "Choose a password to get started.",
        action_label="Accept invitation",
        action_path=f"accept-invitation?code={code}",
        validity="This link works once and expires in 7 days.",
        footnote=f"This invitation is for {recipient.email}. "
        "If you weren’t expecting it, you can ignore it.",
    )
