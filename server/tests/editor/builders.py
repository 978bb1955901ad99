"""Requests that several editor tests send."""

import io

from PIL import Image

CAFE_PATH = "/editor/resources/cafe-alba"


def update_cafe(editor_client, **body):
    revision = editor_client.get(CAFE_PATH).json()["revision"]
    return editor_client.patch(CAFE_PATH, json={"revision": revision, "changes": {}} | body)


def publish_draft(editor_client):
    draft_sha256 = editor_client.get("/editor/review").json()["draftSha256"]
    return editor_client.post("/editor/packages", json={"draftSha256": draft_sha256})


def build_jpeg(color="red", size=(40, 30), **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG", **save_options)
    return output.getvalue()


def upload_photo(editor_client, content):
    return editor_client.post("/editor/photos", files={"file": ("photo.jpg", content)})
