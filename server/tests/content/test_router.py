import gzip
import hashlib
import json

import pytest

from tests.content.builders import build_festival, build_resource


@pytest.fixture
def published_guide(guide):
    guide.resources.append(build_resource(id="bar-deza", name={"gl": "Bar Deza"}, lng=-7.46))
    guide.festivals = [build_festival()]
    guide.load_and_publish()
    return guide


@pytest.fixture
def archive(client, published_guide):
    return client.get("/content/package").content


def list_ids(section, name):
    return [item["id"] for item in section[name]]


def list_filled_keys(section):
    return [key for key, value in section.items() if isinstance(value, list) and value]


@pytest.mark.parametrize("path", ["/content/version", "/content/package", "/content/routes"])
def test_nothing_is_served_before_the_first_publication(client, path):
    response = client.get(path)
    assert (response.status_code, response.json()["code"]) == (404, "not_published")


def test_version_describes_the_package(client, archive):
    assert client.get("/content/version").json() == {
        "version": 1,
        "schemaVersion": 1,
        "publishedAt": "2027-05-18T10:00:00Z",
        "sizeBytes": len(archive),
        "sha256": hashlib.sha256(archive).hexdigest(),
    }


def test_new_version_is_served_as_soon_as_publishing_returns(client, published_guide):
    client.get("/content/version")
    published_guide.resources = []
    published_guide.load_and_publish()
    assert client.get("/content/version").json()["version"] == 2


def test_package_is_an_opaque_gzip_file_without_null_values(client, published_guide):
    response = client.get("/content/package")
    package = json.loads(gzip.decompress(response.content))
    assert "Content-Encoding" not in response.headers
    assert "variantId" not in package["stages"][0]


def test_etag_is_the_quoted_sha256(client, archive):
    etag = client.get("/content/package").headers["ETag"]
    assert etag == f'"{hashlib.sha256(archive).hexdigest()}"'


def test_download_resumes_from_an_offset(client, archive):
    etag = client.get("/content/package").headers["ETag"]
    response = client.get("/content/package", headers={"Range": "bytes=100-", "If-Range": etag})
    assert (response.status_code, response.content) == (206, archive[100:])
    assert response.headers["Content-Range"] == f"bytes 100-{len(archive) - 1}/{len(archive)}"


@pytest.mark.parametrize(
    ("header", "expected_slice"),
    [
        ("bytes=0-9", slice(0, 10)),
        ("bytes=-5", slice(-5, None)),
        ("bytes=7-999999", slice(7, None)),
    ],
)
def test_range_selects_the_bytes(client, archive, header, expected_slice):
    assert (
        client.get("/content/package", headers={"Range": header}).content == archive[expected_slice]
    )


@pytest.mark.parametrize("header", ["bytes=-", "bytes=0-1,5-6", "pages=1-2", "bytes=a-b"])
def test_unsupported_range_gets_the_whole_file(client, archive, header):
    response = client.get("/content/package", headers={"Range": header})
    assert (response.status_code, response.content) == (200, archive)


def test_range_past_the_end_is_not_satisfiable(client, archive):
    response = client.get("/content/package", headers={"Range": f"bytes={len(archive)}-"})
    assert response.status_code == 416
    assert response.headers["Content-Range"] == f"bytes */{len(archive)}"


def test_resuming_an_older_version_gets_the_whole_new_file(client, published_guide):
    old_etag = client.get("/content/package").headers["ETag"]
    published_guide.resources = []
    published_guide.load_and_publish()
    response = client.get("/content/package", headers={"Range": "bytes=100-", "If-Range": old_etag})
    assert response.status_code == 200
    assert json.loads(gzip.decompress(response.content))["version"] == 2


def test_unchanged_package_is_not_sent_again(client, published_guide):
    etag = client.get("/content/package").headers["ETag"]
    assert client.get("/content/package", headers={"If-None-Match": etag}).status_code == 304


def test_browser_may_send_the_range_headers(client):
    preflight_headers = {
        "Origin": "http://portal.test",
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "range,if-range",
    }
    assert client.options("/content/package", headers=preflight_headers).status_code == 200


def test_browser_may_read_the_range_headers(client, published_guide):
    headers = client.get("/content/package", headers={"Origin": "http://portal.test"}).headers
    assert {"ETag", "Content-Range"} <= set(headers["Access-Control-Expose-Headers"].split(", "))


def test_routes_section_has_the_reference_lists_and_no_stages(client, published_guide):
    section = client.get("/content/routes").json()
    assert list_filled_keys(section) == ["routes", "sources", "emergencyNumbers", "publicHolidays"]


def test_route_section_includes_the_variant_stages(client, published_guide):
    section = client.get("/content/routes/coast").json()
    assert list_filled_keys(section) == ["stages"]
    assert list_ids(section, "stages") == ["coast-1", "coast-2", "coast-hill-1"]


@pytest.mark.parametrize(
    ("path", "name", "expected_ids"),
    [
        ("/content/stages/coast-1/resources", "resources", ["cafe-alba"]),
        ("/content/resources", "resources", ["bar-deza", "cafe-alba"]),
        ("/content/resources/bar-deza", "resources", ["bar-deza"]),
        ("/content/events", "events", ["apple-fair-2027", "apple-fair-2028"]),
    ],
)
def test_section_fills_only_its_list(client, published_guide, path, name, expected_ids):
    section = client.get(path).json()
    assert list_filled_keys(section) == [name]
    assert sorted(list_ids(section, name)) == expected_ids


@pytest.mark.parametrize("path", ["routes/moon", "stages/moon-1/resources", "resources/moon"])
def test_unknown_id_is_not_found(client, published_guide, path):
    response = client.get(f"/content/{path}")
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_sections_ignore_unpublished_changes(client, published_guide):
    published_guide.resources = []
    published_guide.load()
    assert len(client.get("/content/resources").json()["resources"]) == 2


@pytest.mark.parametrize(
    ("accepted", "expected"), [("br, gzip", "gzip"), ("identity", None), ("gzip;q=0", None)]
)
def test_section_is_compressed_only_when_accepted(client, published_guide, accepted, expected):
    response = client.get("/content/routes", headers={"Accept-Encoding": accepted})
    assert (response.headers.get("Content-Encoding"), response.json()["version"]) == (expected, 1)
