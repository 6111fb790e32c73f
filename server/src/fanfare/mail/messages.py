from dataclasses import asdict

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from fanfare.core.services import MailMessage
from fanfare.mail.texts import INVITATION_TEXTS, SIGN_IN_CODE_TEXTS, Language, MailText

TEMPLATES = Environment(
    loader=PackageLoader("fanfare.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_code_message(recipient: str, language: Language, code: str) -> MailMessage:
    return render_message(recipient, language, SIGN_IN_CODE_TEXTS[language], code=code)


def build_invitation_message(
    recipient: str, language: Language, inviter_name: str, party_name: str
) -> MailMessage:
    text = INVITATION_TEXTS[language]
    return render_message(
        recipient, language, text, inviter_name=inviter_name, party_name=party_name
    )


def render_message(
    recipient: str, language: Language, text: MailText, **values: str
) -> MailMessage:
    context = {
        field: template.format(recipient=recipient, **values)
        for field, template in asdict(text).items()
    }
    return MailMessage(
        recipient=recipient,
        subject=context["subject"],
        text_body=TEMPLATES.get_template("message.txt").render(context),
        html_body=TEMPLATES.get_template("message.html").render(context, language=language),
    )
