"""The wording of each e-mail. Fields are `str.format` templates."""

from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    DUTCH = "nl"


@dataclass(frozen=True)
class MailText:
    subject: str
    introduction: str
    highlight: str
    instructions: str
    footer: str


SIGN_IN_CODE_TEXTS = {
    Language.ENGLISH: MailText(
        subject="{code} is your Fanfare code",
        introduction="Enter this code in Fanfare to sign in:",
        highlight="{code}",
        instructions="It works once, for 10 minutes.",
        footer="Didn’t ask for a code? You can ignore this e-mail.",
    ),
    Language.SPANISH: MailText(
        subject="{code} es tu código de Fanfare",
        introduction="Escribe este código en Fanfare para iniciar sesión:",
        highlight="{code}",
        instructions="Sirve una sola vez y caduca en 10 minutos.",
        footer="¿No has pedido un código? Puedes ignorar este correo.",
    ),
    Language.DUTCH: MailText(
        subject="{code} is je Fanfare-code",
        introduction="Vul deze code in Fanfare in om in te loggen:",
        highlight="{code}",
        instructions="De code werkt één keer en is 10 minuten geldig.",
        footer="Geen code aangevraagd? Dan kun je deze e-mail negeren.",
    ),
}

INVITATION_TEXTS = {
    Language.ENGLISH: MailText(
        subject="{inviter_name} invited you to {party_name} on Fanfare",
        introduction="{inviter_name} invited you to predict the tournament’s scores in this party:",
        highlight="{party_name}",
        instructions=(
            "To join, open the Fanfare app, sign in with {recipient} "
            "and tap Accept on the Challenge page."
        ),
        footer="Not interested? You can ignore this e-mail.",
    ),
    Language.SPANISH: MailText(
        subject="{inviter_name} te ha invitado a {party_name} en Fanfare",
        introduction="{inviter_name} te invita a pronosticar el torneo en esta porra:",
        highlight="{party_name}",
        instructions=(
            "Para unirte, abre la app Fanfare, inicia sesión con {recipient} "
            "y toca Aceptar en la página Reto."
        ),
        footer="¿No te interesa? Puedes ignorar este correo.",
    ),
    Language.DUTCH: MailText(
        subject="{inviter_name} nodigt je uit voor {party_name} op Fanfare",
        introduction="{inviter_name} nodigt je uit om de uitslagen te voorspellen in deze pool:",
        highlight="{party_name}",
        instructions=(
            "Meedoen? Open de Fanfare-app, log in met {recipient} "
            "en tik op Accepteren op de pagina Uitdaging."
        ),
        footer="Geen interesse? Dan kun je deze e-mail negeren.",
    ),
}
