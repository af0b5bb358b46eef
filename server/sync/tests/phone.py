"""A signed-in client of the sync API that keeps a cursor and a copy of what it has pulled."""

import json
from datetime import timedelta

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.sessions import start_session
from sync.tests.payloads import build_image, create_id


def format_minutes_ago(minute_count):
    instant = timezone.now() - timedelta(minutes=minute_count)
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_op(entity, payload, entity_id=None, **fields):
    return {
        "id": create_id(),
        "entity": entity,
        "entityId": entity_id or create_id(),
        "op": "upsert",
        "payload": payload,
        "updatedAt": format_minutes_ago(0),
        **fields,
    }


def build_edit_op(entity, record, payload, **fields):
    """Build an op from a form that was opened on `record`."""
    return build_op(entity, payload, record["id"], **{"baseOpId": record["lastOpId"], **fields})


def get_error_code(result):
    """Return the code of a rejected op, or else its status, which fails a comparison readably."""
    return result["error"]["code"] if result["status"] == "rejected" else result["status"]


class Phone:
    def __init__(self, member):
        self.member = member
        self.member_id = str(member.id)
        self.client = APIClient()
        self.client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(member).access_token}")
        self.cursor = None
        self.records = {}

    def post_ops(self, ops, **fields):
        # json.dumps escapes what DRF's renderer refuses, such as a lone surrogate.
        body = json.dumps({"ops": ops, **fields})
        return self.client.post("/sync/ops", body, content_type="application/json")

    def push_all(self, ops, **fields):
        response = self.post_ops(ops, **fields)
        assert response.status_code == 200, response.content
        return response.json()["results"]

    def push(self, op, **fields):
        return self.push_all([op], **fields)[0]

    def try_create(self, entity, payload, **fields):
        return self.push(build_op(entity, payload, **fields))

    def create(self, entity, payload, **fields):
        result = self.try_create(entity, payload, **fields)
        assert result["status"] == "accepted", result
        return result["record"]

    def edit(self, entity, record, payload, **fields):
        return self.push(build_edit_op(entity, record, payload, **fields))

    def delete(self, entity, record, **fields):
        payload = {"cursor": self.cursor} if entity == "farmer" else {}
        return self.edit(entity, record, payload, op="delete", **fields)

    def share(self, farmer, phone):
        return self.create("farmerShare", {"farmerId": farmer["id"], "memberId": phone.member_id})

    def create_variant(self):
        product_type = self.create("productType", {"name": "Fungicide"})
        product = self.create("product", {"typeId": product_type["id"], "name": "Mancozeb"})
        sub_product = self.create("subProduct", {"productId": product["id"], "name": "75% WP"})
        return self.create("variant", {"subProductId": sub_product["id"], "label": "500 g"})

    def get_clinic(self):
        return self.client.get("/clinic").json()

    def edit_clinic(self, **payload):
        return self.edit("clinic", self.get_clinic(), payload)

    def request_changes(self, **query):
        return self.client.get("/sync/changes", {"cursor": self.cursor or "", **query})

    def pull_page(self, **query):
        response = self.request_changes(**query)
        assert response.status_code == 200, response.content
        page = response.json()
        self.cursor = page["cursor"]
        for change in page["changes"]:
            self.records[change["entity"], change["entityId"]] = change["record"]
        return page

    def pull(self, **query):
        """Pull to the end and return the changes."""
        changes = []
        while True:
            page = self.pull_page(**query)
            changes += page["changes"]
            if not page["hasMore"]:
                return changes

    def pull_records(self, entity):
        self.pull()
        return [record for (name, _), record in self.records.items() if name == entity and record]

    def pull_record(self, entity, record):
        self.pull()
        return self.records.get((entity, record["id"]))

    def read_log(self):
        return self.client.get("/sync/log").json()["entries"]

    def upload(self, content=None, **fields):
        file = SimpleUploadedFile("image", build_image() if content is None else content)
        data = {"id": create_id(), "file": file, **fields}
        return self.client.post("/media", data, format="multipart")

    def upload_photo(self, visit, content=None):
        response = self.upload(content, visitId=visit["id"])
        assert response.status_code == 200, response.content
        return response.json()["key"]
