import io

from PIL import Image

ENTRY_ID = "11111111-1111-4111-8111-111111111111"
ENTRY_PATH = f"/diary/{ENTRY_ID}"
PHOTO_IDS = ["aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa", "bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb"]


def draw_photo(size=(80, 60), color="teal", image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


def upload_photo(client, content=None, photo_id=None):
    return client.post(
        f"{ENTRY_PATH}/photos",
        files={"file": ("photo.jpg", content or draw_photo(), "image/jpeg")},
        data={"photoId": photo_id} if photo_id else None,
    )


def list_media_files(services, settings):
    services.task_queue.run_pending_tasks(services)
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
