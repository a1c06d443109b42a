import unicodedata
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from milepost.api import RequestSchema
from milepost.auth.codes import CODE_LENGTH

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFC", email.strip().lower())


class EmailField(fields.Email):
    """Loads the normalized address, which is the form that is hashed and mailed."""

    def __init__(self) -> None:
        super().__init__(required=True, metadata={"maxLength": MAX_EMAIL_LENGTH})

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        email = super()._deserialize(*args, **kwargs)
        # Checked first, so that the address pattern never runs on a long string.
        validate.Length(max=MAX_EMAIL_LENGTH)(email)
        email = normalize_email(email)
        local_part = email.rpartition("@")[0]
        # Flask-Mail can encode a domain that is not ASCII, but not a local part.
        if not (email.isprintable() and local_part.isascii()):
            raise self.make_error("invalid")
        return email


class LinkRequestSchema(RequestSchema):
    email = EmailField()


class NewPasswordSchema(RequestSchema):
    password = fields.String(
        required=True, validate=validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
    )


class SignupSchema(NewPasswordSchema):
    email = EmailField()


class LoginSchema(RequestSchema):
    email = EmailField()
    password = fields.String(required=True, validate=validate.Length(max=MAX_PASSWORD_LENGTH))


class LinkVerifySchema(RequestSchema):
    email = EmailField()
    code = fields.String(
        required=True,
        validate=[
            validate.Length(equal=CODE_LENGTH),
            validate.Regexp("^[0-9]+$", error="Must contain only digits."),
        ],
    )
    password = fields.String(
        validate=validate.Length(max=MAX_PASSWORD_LENGTH),
        metadata={"description": "Confirms an unconfirmed account and keeps its data."},
    )
    reset_account = fields.Boolean(
        data_key="resetAccount",
        truthy={True},
        falsy={False},
        metadata={"description": "Replaces an unconfirmed account with an empty one."},
    )

    @validates_schema
    def reject_password_with_reset(self, body: dict[str, Any], **kwargs: Any) -> None:
        if "password" in body and body.get("reset_account"):
            raise ValidationError("Cannot be combined with password.", "resetAccount")


class SessionSchema(Schema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True, data_key="userId")
    is_email_confirmed = fields.Boolean(required=True, data_key="isEmailConfirmed")


class AccountSchema(Schema):
    id = fields.UUID(required=True, data_key="userId")
    is_email_confirmed = fields.Boolean(required=True, data_key="isEmailConfirmed")
    has_password = fields.Boolean(required=True, data_key="hasPassword")
