import pytest

from tests.fx.rate_files import build_plain_csv


@pytest.fixture
def import_file(app, clock, tmp_path):
    """A function that runs `flask fx import` on the given bytes."""

    def run_import(content, *options):
        path = tmp_path / "rates.csv"
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["fx", "import", *options, str(path)])

    return run_import


@pytest.fixture
def import_lines(import_file):
    return lambda *lines: import_file(build_plain_csv(*lines))
