"""The page behind the emailed link. It is static: its script hands the code to the app."""

from flask import Blueprint, Response, current_app

blueprint = Blueprint("sign_in_page", __name__)


@blueprint.get("/sign-in")
def get_sign_in_page() -> Response:
    response = current_app.send_static_file("sign-in.html")
    response.headers["Content-Security-Policy"] = "default-src 'self'; frame-ancestors 'none'"
    return response
