import pytest

from tests.support.processes import Gunicorn

pytestmark = pytest.mark.services


def test_gunicorn_with_missing_setting_exits_naming_it(environment):
    server = Gunicorn({**environment, "JWT_SECRET_KEY": ""})

    with pytest.raises(RuntimeError, match="Missing required settings: JWT_SECRET_KEY"), server:
        pass
