from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_photo, create_property, encode_image

ROTATED_CLOCKWISE = 6


@pytest.fixture
def record(api):
    return create_property(api)


def download_image(api, url):
    return Image.open(BytesIO(api.get(url).content))


def count_files(api):
    return len(list(api.server.runtime.settings.photo_directory.glob(f"{api.agency['id']}/*")))


def upload(api, record, content, **options):
    return api.post(f"/properties/{record['id']}/photos", files={"file": content}, **options)


def test_photo_is_stored_upright_without_exif(api, record):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.Base.Model] = "Phone"

    image = download_image(api, create_photo(api, record, encode_image((64, 48), exif=exif))["url"])

    assert (image.size, dict(image.getexif())) == ((48, 64), {})


def test_thumbnail_is_at_most_720_pixels_wide(api, record):
    photo = create_photo(api, record, encode_image((1440, 960), "PNG"))

    assert download_image(api, photo["thumbnailUrl"]).size == (720, 480)


def test_first_photo_of_the_order_is_the_cover(api, record):
    first, second = create_photo(api, record), create_photo(api, record)

    updated = api.put(
        f"/properties/{record['id']}/photo-order", {"photoIds": [second["id"]]}
    ).json()

    assert updated["photos"] == [second, first]
    assert updated["coverThumbnailUrl"] == second["thumbnailUrl"]


def test_deleting_the_cover_promotes_the_next_photo(api, record):
    first, second = create_photo(api, record), create_photo(api, record)

    api.delete(f"/properties/{record['id']}/photos/{first['id']}")

    assert api.list_items("/properties")[0]["coverThumbnailUrl"] == second["thumbnailUrl"]
    assert count_files(api) == 2


def test_deleting_a_property_removes_its_files(api, record):
    create_photo(api, record)

    api.delete(f"/properties/{record['id']}")

    assert count_files(api) == 0


def test_repeated_upload_is_stored_once(api, record):
    responses = [
        upload(api, record, encode_image(), headers={"Idempotency-Key": "1"}) for _ in range(2)
    ]

    assert responses[0].json() == responses[1].json()
    assert count_files(api) == 2


@pytest.mark.parametrize("content", [b"<svg/>", encode_image((640, 480))[:900]], ids=["svg", "cut"])
def test_upload_rejects_an_undecodable_file(api, record, content):
    assert get_field_errors(upload(api, record, content)) == {"file": "invalid_image"}


def test_upload_rejects_too_many_pixels(api, record):
    content = BytesIO()
    Image.new("1", (8_000, 8_000)).save(content, "PNG")

    assert get_error(upload(api, record, content.getvalue())) == (413, "image_too_large")
