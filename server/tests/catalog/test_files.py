import pytest


def test_a_repeated_key_is_refused(files):
    (files.directory / "sources.yaml").write_text("- id: survey\n  id: census\n")

    assert files.read_error() == "sources.yaml: line 2: duplicate key id"


@pytest.mark.parametrize("name", ["stages/cost-1.yaml", "routes/cost.yaml"])
def test_a_text_file_with_a_misspelt_id_is_refused(files, name):
    files.write(f"texts/{name}", {})

    assert files.read_error() == f"texts/{name}: {name} does not exist"


def test_a_file_with_the_short_extension_is_refused(files):
    files.write("resources/inns.yml", {})

    assert files.read_error() == "resources/inns.yml: the extension must be .yaml"
