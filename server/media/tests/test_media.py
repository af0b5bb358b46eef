from io import BytesIO

import pytest
from PIL import Image

from sync.tests.payloads import build_image, build_visit, create_id
from sync.tests.phone import Phone


def download_image(phone, key, **query):
    return Image.open(BytesIO(phone.client.get(f"/media/{key}", query).content))


def test_key_is_the_id_of_the_upload(phone, visit):
    photo_id = create_id()

    assert phone.upload(id=photo_id, visitId=visit["id"]).json() == {"key": photo_id}


def test_photos_of_two_phones_change_only_the_photo_keys(phone, admin_phone, visit):
    phone.pull()

    keys = [phone.upload_photo(visit), admin_phone.upload_photo(visit)]

    assert phone.pull_record("visit", visit) == {**visit, "photoKeys": keys}


def test_visit_edit_does_not_change_the_photo_keys(phone, visit):
    key = phone.upload_photo(visit)

    result = phone.edit("visit", visit, {"observations": "Thrips", "photoKeys": []})

    assert result["record"]["photoKeys"] == [key]


def test_repeated_upload_stores_one_photo(phone, visit, list_stored_files):
    key = phone.upload_photo(visit)

    assert phone.upload(id=key, visitId=visit["id"]).json() == {"key": key}
    assert phone.pull_record("visit", visit)["photoKeys"] == [key]
    assert len(list_stored_files()) == 2


def test_id_of_another_visits_photo_is_refused(phone, farmer, visit):
    other_visit = phone.create("visit", build_visit(farmer["id"]))

    response = phone.upload(id=phone.upload_photo(visit), visitId=other_visit["id"])

    assert response.json()["code"] == "id_conflict"


@pytest.mark.parametrize(("query", "size"), [({}, (800, 600)), ({"size": "thumbnail"}, (400, 300))])
def test_download_has_the_requested_size(phone, visit, query, size):
    key = phone.upload_photo(visit, build_image(size=(800, 600)))

    assert download_image(phone, key, **query).size == size


def test_download_accepts_an_image_media_type(phone, visit):
    path = f"/media/{phone.upload_photo(visit)}"

    assert phone.client.get(path, headers={"Accept": "image/*"})["Content-Type"] == "image/jpeg"


def test_consultant_downloads_the_logo_as_png(admin_phone, phone):
    key = admin_phone.upload(build_image(image_format="PNG"), purpose="logo").json()["key"]

    assert phone.client.get(f"/media/{key}")["Content-Type"] == "image/png"


def test_failure_case_11_cut_upload_stores_nothing_and_its_retry_one_photo(phone, visit):
    fields = {"id": create_id(), "visitId": visit["id"]}
    content = build_image(size=(800, 600))

    assert phone.upload(content[: len(content) // 2], **fields).json()["code"] == "invalid_image"
    assert phone.pull_record("visit", visit)["photoKeys"] == []

    phone.upload(content, **fields)
    assert phone.pull_record("visit", visit)["photoKeys"] == [fields["id"]]
    assert download_image(phone, fields["id"]).size == (800, 600)


def test_failure_case_5_deleted_visit_and_its_photo_are_gone(phone, consultant, visit):
    key = phone.upload_photo(visit)
    phone.delete("visit", visit)

    new_phone = Phone(consultant)

    assert new_phone.pull_records("visit") == []
    assert new_phone.client.get(f"/media/{key}").status_code == 404


@pytest.mark.parametrize("entity", ["visit", "farmer"])
def test_delete_clears_the_files(phone, farmer, visit, run_jobs, list_stored_files, entity):
    phone.upload_photo(visit)

    with run_jobs():
        phone.delete(entity, {"visit": visit, "farmer": farmer}[entity])

    assert list_stored_files() == []


def test_removed_photo_leaves_the_visit_and_the_storage(phone, visit, run_jobs, list_stored_files):
    key = phone.upload_photo(visit)
    phone.pull()

    with run_jobs():
        phone.client.delete(f"/media/{key}")

    assert phone.pull_record("visit", visit)["photoKeys"] == list_stored_files() == []


def test_photo_delete_is_idempotent(phone, visit):
    key = phone.upload_photo(visit)

    responses = [phone.client.delete(f"/media/{key}") for key in (key, key, create_id())]

    assert [response.status_code for response in responses] == [204, 204, 204]


def test_delayed_upload_does_not_bring_a_removed_photo_back(phone, visit):
    key = phone.upload_photo(visit)
    phone.client.delete(f"/media/{key}")

    assert phone.upload(id=key, visitId=visit["id"]).status_code == 200
    assert phone.pull_record("visit", visit)["photoKeys"] == []


def test_photo_waits_for_its_visit(phone):
    assert phone.upload(visitId=create_id()).json()["code"] == "parent_missing"


def test_photo_of_a_deleted_visit_is_refused(phone, visit):
    phone.delete("visit", visit)

    assert phone.upload(visitId=visit["id"]).json()["code"] == "not_found"


def test_photo_needs_a_visit_id(phone):
    assert phone.upload().json()["field"] == "visitId"


def test_31st_photo_is_refused(phone, visit):
    for _ in range(30):
        phone.upload_photo(visit)

    assert phone.upload(visitId=visit["id"]).json()["code"] == "too_many_photos"


def test_photo_whose_file_is_missing_answers_404(phone, visit, list_stored_files):
    key = phone.upload_photo(visit)
    for path in list_stored_files():
        path.unlink()

    assert phone.client.get(f"/media/{key}").status_code == 404
