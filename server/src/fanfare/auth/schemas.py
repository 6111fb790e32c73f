from uuid import UUID

from pydantic import Field

from fanfare.core.schemas import EmailAddress, InputSchema, OutputSchema
from fanfare.mail.texts import Language

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class CodeRequestInput(InputSchema):
    email: EmailAddress
    language: Language = Language.ENGLISH


class CodeSignInInput(InputSchema):
    email: EmailAddress
    code: str = Field(max_length=16)


class PasswordSignInInput(InputSchema):
    email: EmailAddress
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class NewPasswordInput(InputSchema):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class RefreshInput(InputSchema):
    refresh_token: str = Field(max_length=1024)


class Tokens(OutputSchema):
    user_id: UUID
    access_token: str
    refresh_token: str


class CodeSignInResult(Tokens):
    is_new_account: bool
