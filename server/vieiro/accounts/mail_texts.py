"""The account mails in the seven languages."""

from dataclasses import dataclass

from vieiro.accounts.codes import CODE_LIFETIME_MIN
from vieiro.accounts.models import CodePurpose
from vieiro.mail.mailer import Mail
from vieiro.schemas import Language

SIGNATURE = "Vieiro"


@dataclass(frozen=True)
class MailTexts:
    code_subject: str
    registration: str
    password_reset: str
    code_validity: str
    existing_account_subject: str
    existing_account: str
    disclaimer: str


MAIL_TEXTS: dict[Language, MailTexts] = {
    "en": MailTexts(
        "{code} is your Vieiro code",
        "Enter this code to create your account:",
        "Enter this code to choose a new password:",
        "It works once, for {minutes} minutes.",
        "You already have a Vieiro account",
        "This address already has an account. Sign in, or reset your password if you forgot it.",
        "If you did not ask for this, you can ignore this message.",
    ),
    "gl": MailTexts(
        "{code} é o teu código de Vieiro",
        "Escribe este código para crear a túa conta:",
        "Escribe este código para escoller un novo contrasinal:",
        "Vale unha soa vez, durante {minutes} minutos.",
        "Xa tes unha conta de Vieiro",
        "Este enderezo xa ten conta. Inicia sesión ou restablece o contrasinal se o esqueciches.",
        "Se non o pediches ti, podes ignorar esta mensaxe.",
    ),
    "es": MailTexts(
        "{code} es tu código de Vieiro",
        "Escribe este código para crear tu cuenta:",
        "Escribe este código para elegir una contraseña nueva:",
        "Vale una sola vez, durante {minutes} minutos.",
        "Ya tienes una cuenta de Vieiro",
        "Esta dirección ya tiene cuenta. Inicia sesión o restablece la contraseña si la olvidaste.",
        "Si no lo has pedido tú, puedes ignorar este mensaje.",
    ),
    "de": MailTexts(
        "{code} ist dein Vieiro-Code",
        "Gib diesen Code ein, um dein Konto zu erstellen:",
        "Gib diesen Code ein, um ein neues Passwort zu wählen:",
        "Er gilt einmal, für {minutes} Minuten.",
        "Du hast bereits ein Vieiro-Konto",
        "Zu dieser Adresse gibt es schon ein Konto. Melde dich an oder setze das Passwort zurück.",
        "Wenn du das nicht angefordert hast, kannst du diese Nachricht ignorieren.",
    ),
    "fr": MailTexts(
        "{code} est votre code Vieiro",
        "Saisissez ce code pour créer votre compte :",
        "Saisissez ce code pour choisir un nouveau mot de passe :",
        "Il est valable une seule fois, pendant {minutes} minutes.",
        "Vous avez déjà un compte Vieiro",
        "Cette adresse a déjà un compte. Connectez-vous ou réinitialisez votre mot de passe.",
        "Si vous n'êtes pas à l'origine de cette demande, ignorez ce message.",
    ),
    "it": MailTexts(
        "{code} è il tuo codice Vieiro",
        "Inserisci questo codice per creare il tuo account:",
        "Inserisci questo codice per scegliere una nuova password:",
        "Vale una sola volta, per {minutes} minuti.",
        "Hai già un account Vieiro",
        "Questo indirizzo ha già un account. Accedi, o reimposta la password se l'hai dimenticata.",
        "Se non l'hai richiesto tu, puoi ignorare questo messaggio.",
    ),
    "pt": MailTexts(
        "{code} é o seu código Vieiro",
        "Introduza este código para criar a sua conta:",
        "Introduza este código para escolher uma nova palavra-passe:",
        "É válido uma única vez, durante {minutes} minutos.",
        "Já tem uma conta Vieiro",
        "Este endereço já tem conta. Inicie sessão ou reponha a palavra-passe, se a esqueceu.",
        "Se não fez este pedido, pode ignorar esta mensagem.",
    ),
}


def build_code_mail(email: str, language: Language, purpose: CodePurpose, code: str) -> Mail:
    texts = MAIL_TEXTS[language]
    instruction = texts.registration if purpose == "registration" else texts.password_reset
    validity = texts.code_validity.format(minutes=CODE_LIFETIME_MIN)
    return Mail(
        recipient=email,
        subject=texts.code_subject.format(code=code),
        body="\n\n".join([instruction, code, validity, texts.disclaimer, SIGNATURE]),
    )


def build_existing_account_mail(email: str, language: Language) -> Mail:
    texts = MAIL_TEXTS[language]
    return Mail(
        recipient=email,
        subject=texts.existing_account_subject,
        body="\n\n".join([texts.existing_account, texts.disclaimer, SIGNATURE]),
    )
