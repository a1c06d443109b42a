import logging
from typing import Any

from flask import request
from kombu.exceptions import OperationalError as BrokerError

from milepost.api import BEARER_AUTH, BODY_ERRORS, Blueprint, EmptySchema
from milepost.auth import accounts, codes, schemas
from milepost.auth.mail import queue_code_email
from milepost.auth.models import User
from milepost.auth.rate_limits import (
    limit_attempts_per_address,
    limit_mail_per_address,
    limit_per_ip,
)
from milepost.auth.tokens import (
    Claims,
    read_request_claims,
    reject_revoked_token,
    signed_token_required,
    token_required,
)
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db

logger = logging.getLogger(__name__)
blueprint = Blueprint("auth", __name__, description="Accounts and sign-in")

FORM_ERRORS = (*BODY_ERRORS, ErrorCode.RATE_LIMITED, ErrorCode.SERVICE_UNAVAILABLE)
TOKEN_ERRORS = (ErrorCode.INVALID_TOKEN, ErrorCode.SERVICE_UNAVAILABLE)


@blueprint.route("/auth/signup", methods=["POST"])
@limit_per_ip
@blueprint.arguments(schemas.SignupSchema)
@limit_mail_per_address
@blueprint.response(200, schemas.SessionSchema)
@blueprint.errors(*FORM_ERRORS, ErrorCode.EMAIL_TAKEN)
def sign_up(body: dict[str, str]) -> accounts.Session:
    """Create an unconfirmed account, sign in, and email a confirmation code."""
    session = accounts.sign_up(**body)
    try:
        _email_new_code(body["email"])
    except BrokerError:
        # The account works unconfirmed, and the app can request another code.
        logger.error("Broker unavailable: the confirmation email was not queued")
    return session


@blueprint.route("/auth/login", methods=["POST"])
@limit_per_ip
@blueprint.arguments(schemas.LoginSchema)
@limit_attempts_per_address
@blueprint.response(200, schemas.SessionSchema)
@blueprint.errors(*FORM_ERRORS, ErrorCode.INVALID_CREDENTIALS)
def log_in(body: dict[str, str]) -> accounts.Session:
    """Sign in with a password."""
    return accounts.log_in(**body)


@blueprint.route("/auth/link-request", methods=["POST"])
@limit_per_ip
@blueprint.arguments(schemas.LinkRequestSchema)
@limit_mail_per_address
@blueprint.response(202, EmptySchema)
@blueprint.errors(*FORM_ERRORS)
def request_link(body: dict[str, str]) -> None:
    """Email a one-time code and link, whether or not the address has an account."""
    try:
        _email_new_code(body["email"])
    except BrokerError:
        logger.error("Broker unavailable: the sign-in email was not queued")
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from None


@blueprint.route("/auth/link-verify", methods=["POST"])
@blueprint.doc(security=[{}, *BEARER_AUTH])
@limit_per_ip
@blueprint.arguments(schemas.LinkVerifySchema)
@limit_attempts_per_address
@blueprint.response(200, schemas.SessionSchema)
@blueprint.errors(
    *FORM_ERRORS,
    ErrorCode.ACCOUNT_UNCONFIRMED,
    ErrorCode.EMAIL_TAKEN,
    ErrorCode.INVALID_CODE,
    ErrorCode.INVALID_CREDENTIALS,
    ErrorCode.INVALID_TOKEN,
)
def verify_link(body: dict[str, Any]) -> accounts.Session:
    """Sign in with an emailed code, or confirm the address of the signed-in account."""
    claims = None
    if "Authorization" in request.headers:
        claims = read_request_claims()
        reject_revoked_token(claims)
    return accounts.sign_in_with_code(**body, claims=claims)


@blueprint.route("/auth/logout", methods=["POST"])
@blueprint.doc(security=BEARER_AUTH)
@token_required
@blueprint.response(200, EmptySchema)
@blueprint.errors(*TOKEN_ERRORS)
def log_out(claims: Claims) -> None:
    """Revoke this token and close its sockets."""
    accounts.log_out(claims)


@blueprint.route("/account")
@blueprint.doc(security=BEARER_AUTH)
@token_required
@blueprint.response(200, schemas.AccountSchema)
@blueprint.errors(*TOKEN_ERRORS)
def get_account(claims: Claims) -> User:
    """Describe the signed-in account."""
    return accounts.get_user(claims)


@blueprint.route("/account/password", methods=["PUT"])
@blueprint.doc(security=BEARER_AUTH)
@limit_per_ip
@token_required
@blueprint.arguments(schemas.NewPasswordSchema)
@blueprint.response(200, EmptySchema)
@blueprint.errors(*FORM_ERRORS, ErrorCode.INVALID_TOKEN, ErrorCode.RECENT_SIGN_IN_REQUIRED)
def change_password(claims: Claims, body: dict[str, str]) -> None:
    """Set the password within 15 minutes of signing in, and revoke the other tokens."""
    accounts.change_password(claims, body["password"])


@blueprint.route("/account", methods=["DELETE"])
@blueprint.doc(security=BEARER_AUTH)
@signed_token_required
@blueprint.response(200, EmptySchema)
@blueprint.errors(*TOKEN_ERRORS)
def delete_account(claims: Claims) -> None:
    """Delete the account and all of its rows. Repeating the request also answers 200."""
    accounts.delete_account(claims)


def _email_new_code(email: str) -> None:
    code = codes.generate_code()
    # Queued first: a code that is never sent must not replace a valid one or allow more attempts.
    queue_code_email(email, code)
    codes.store_code(email, code)
    db.session.commit()
