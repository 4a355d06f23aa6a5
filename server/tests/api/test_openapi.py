import json
from collections.abc import MutableMapping

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from typeloupe.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

reuse_fixtures = hypothesis.settings(suppress_health_check=list(hypothesis.HealthCheck))
schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict({"seed": 1, "generation": {"max-examples": 50}}),
)


def test_committed_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.api_doc, "Run `npm run generate:api`"


def test_every_route_is_documented(app):
    paths = {rule.rule.replace("<", "{").replace(">", "}") for rule in app.url_map.iter_rules()}

    assert paths == set(app.api_doc["paths"])


@schema.parametrize()
@reuse_fixtures
def test_responses_conform_to_the_file(case, app):
    case.call_and_validate(app=app, checks=CHECKS)


@schema.include(operation_id=["matchFonts", "getOverlay", "getPreview"]).parametrize()
@reuse_fixtures
@pytest.mark.usefixtures("fake_recognizer")
def test_responses_about_existing_resources_conform_to_the_file(
    case, app, client, upload_key, font
):
    valid_values = {
        "X-Device-Id": client.device_id,
        "remoteImageKey": upload_key,
        "fontId": font.id,
    }
    for values in (case.headers, case.path_parameters, case.body):
        if isinstance(values, MutableMapping):
            values.update({name: valid_values[name] for name in values if name in valid_values})

    case.call_and_validate(app=app, checks=CHECKS)
