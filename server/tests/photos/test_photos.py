import errno
from datetime import timedelta
from io import BytesIO
from unittest.mock import patch
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image, ImageOps

from daymark.clock import get_current_time
from daymark.config import MEGABYTE
from daymark.photos.jobs import delete_unreferenced_photos
from daymark.photos.service import get_photo
from daymark.photos.storage import delete_files, has_files
from tests.factories.checklists import TemplateFactory, build_item
from tests.factories.photos import build_image, create_photo
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import (
    complete_visit,
    post_concurrently,
    report_incomplete,
    submit_checklist,
)

PHOTO_KEY = "7d1f0c52-31b5-4a3e-9d55-0c6f3f1b2a10"


def build_form(content=None, photo_key=PHOTO_KEY):
    content = build_image() if content is None else content
    return {"id": photo_key, "file": (BytesIO(content), "../../photo.jpg")}


def upload_photo(client, content=None, photo_key=PHOTO_KEY):
    return client.post("/photos", data=build_form(content, photo_key))


def download_image(client, size="full"):
    return Image.open(BytesIO(client.get(f"/photos/{PHOTO_KEY}?size={size}").data))


def test_photo_is_stored_upright_reduced_and_without_metadata(employee_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Maya"

    response = upload_photo(employee_client, build_image((3200, 2400), exif=exif, comment="Maya"))

    assert response.json == {"id": PHOTO_KEY, "photoKey": PHOTO_KEY}
    assert download_image(employee_client).size == (1200, 1600)
    assert download_image(employee_client, "thumbnail").size == (240, 320)
    assert b"Maya" not in employee_client.get(f"/photos/{PHOTO_KEY}").data


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_exif_orientation_is_applied(orientation, employee_client):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 32, 16))
    image.getexif()[ExifTags.Base.Orientation] = orientation
    content = BytesIO()
    image.save(content, "PNG", exif=image.getexif())

    upload_photo(employee_client, content.getvalue())

    stored, expected = (
        picture.convert("1", dither=Image.Dither.NONE)
        for picture in (download_image(employee_client), ImageOps.exif_transpose(image))
    )
    assert (stored.size, stored.tobytes()) == (expected.size, expected.tobytes())


def test_photo_with_malformed_exif_is_stored(employee_client):
    content = build_image(image_format="PNG", exif=b"Exif\0\0not a TIFF header")

    assert upload_photo(employee_client, content).status_code == 201


def test_very_narrow_image_keeps_one_pixel(employee_client):
    upload_photo(employee_client, build_image((1, 9000)))

    assert download_image(employee_client, "thumbnail").size == (1, 320)


def test_transparent_area_becomes_white(employee_client):
    upload_photo(employee_client, build_image(color=(0, 0, 0, 0), image_format="PNG", mode="RGBA"))

    assert download_image(employee_client).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image((400, 300))[:900], build_image(image_format="TIFF")],
    ids=["empty", "SVG", "truncated", "TIFF"],
)
def test_unreadable_file_is_refused(content, employee_client):
    assert upload_photo(employee_client, content).json["code"] == "invalid_image"
    assert upload_photo(employee_client).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, MEGABYTE])
def test_file_over_15_mb_is_refused_with_the_limit(excess_bytes, employee_client):
    response = upload_photo(employee_client, bytes(15 * MEGABYTE + excess_bytes))

    assert response.status_code == 413
    assert "15 MB" in response.json["message"]


def test_file_of_15_mb_is_accepted(employee_client):
    assert upload_photo(employee_client, build_image().ljust(15 * MEGABYTE)).status_code == 201


def test_image_over_50_megapixels_is_refused_with_the_limit(employee_client):
    content = build_image((8000, 6300), color=0, image_format="PNG", mode="1")

    assert "50 megapixels" in upload_photo(employee_client, content).json["message"]


def test_concurrent_replays_all_succeed(employee_client):
    statuses = post_concurrently(employee_client, "/photos", lambda: {"data": build_form()})

    assert set(statuses) == {201}
    assert download_image(employee_client).size == (40, 30)


def test_stored_photo_cannot_be_overwritten(employee_client, sign_in):
    upload_photo(employee_client)

    assert upload_photo(employee_client, build_image((10, 10))).status_code == 409
    assert upload_photo(sign_in(UserFactory())).status_code == 409
    assert download_image(employee_client).size == (40, 30)


def test_full_disk_gives_a_retryable_error(employee_client):
    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        assert upload_photo(employee_client).status_code == 503

    assert employee_client.get(f"/photos/{PHOTO_KEY}").status_code == 404
    assert upload_photo(employee_client).status_code == 201


def test_lost_file_is_requested_again_and_restored(employee, employee_client):
    visit = VisitFactory(assignee=employee)
    upload_photo(employee_client)
    delete_files(UUID(PHOTO_KEY))

    assert PHOTO_KEY in report_incomplete(employee_client, visit, photoKey=PHOTO_KEY).json["fields"]
    upload_photo(employee_client)
    assert report_incomplete(employee_client, visit, photoKey=PHOTO_KEY).status_code == 200


def test_submission_is_confirmed_only_when_all_15_photos_have_arrived(employee, employee_client):
    items = [build_item(f"shelf{index}", "photo") for index in range(3)]
    visit = VisitFactory(assignee=employee, checklist=TemplateFactory(items=items))
    keys = [str(uuid4()) for _ in range(15)]
    answers = [{"itemId": f"shelf{index}", "photoKeys": keys[index::3]} for index in range(3)]
    for key in keys[:4]:
        upload_photo(employee_client, photo_key=key)

    refusal = complete_visit(employee_client, visit, answers=answers)
    for key in keys[3:]:
        upload_photo(employee_client, photo_key=key)
    result = submit_checklist(employee_client, visit, answers=answers).json

    assert set(refusal.json["fields"]) == set(keys[4:])
    assert sorted(key for answer in result["answers"] for key in answer["photoKeys"]) == sorted(
        keys
    )


def test_daily_job_deletes_only_photos_unreferenced_for_30_days(employee, employee_client):
    keys = [UUID(create_photo(employee)) for _ in range(3)]
    for key, day_count in zip(keys, (31, 31, 29), strict=True):
        get_photo(key).received_at = get_current_time() - timedelta(day_count)
    report_incomplete(employee_client, VisitFactory(assignee=employee), photoKey=keys[1])

    delete_unreferenced_photos.delay()

    assert [has_files(key) for key in keys] == [False, True, True]
