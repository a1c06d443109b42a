import json
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    response_schema_conformance,
    status_code_conformance,
)

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.config.seed = 1
schema.config.generation.update(modes=list(schemathesis.GenerationMode))


def test_openapi_json_matches_routes(app):
    result = app.test_cli_runner().invoke(args=["openapi", "print"])

    assert json.loads(OPENAPI_PATH.read_text()) == json.loads(result.output), (
        "Run: server/.venv/bin/flask --app dev.server.app openapi write server/openapi.json"
    )


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_returns_documented_response_below_500(app, device, case):
    response = case.call(app=app, headers={"Authorization": f"Bearer {device.token}"})

    case.validate_response(
        response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance]
    )
