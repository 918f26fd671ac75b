"""A valid request for every operation in `openapi.json`, with any one value replaceable."""

import json
from urllib.parse import quote
from uuid import uuid4

from nitida.clock import get_utc_now
from tests.support.back_office import PROPERTY_LAT, PROPERTY_LNG
from tests.support.images import create_jpeg
from tests.support.openapi import OPERATIONS, get_body_schema


class SampleRequests:
    def __init__(self, phone, worker, task, item):
        now = get_utc_now().isoformat()
        self.values = {
            "task_id": task.id,
            "item_id": item.id,
            "photo_id": phone.upload_photo(task.id).json()["id"],
            "report_id": phone.post_report(task.id).json()["id"],
            "device_id": "phone-1",
            "email": worker.email,
            "code": "123456",
            "locale": "fr",
            "action": "complete",
            "kind": "after",
            "category": "other",
            "description": "A window is cracked.",
            "urgent": True,
            "checked": True,
            "photoCount": 1,
            "lat": PROPERTY_LAT,
            "lng": PROPERTY_LNG,
            "accuracyM": 10,
            "at": now,
            "takenAt": now,
            "reportedAt": now,
        }
        phone.upload_photo(task.id, "after")

    def send_request(self, phone, operation_name, **overrides):
        method, path = operation_name.split()
        operation = OPERATIONS[operation_name]
        values = self.values | {"id": str(uuid4())} | overrides

        query_fields = []
        for parameter in operation.get("parameters", []):
            name = parameter["name"]
            if name in values:
                encoded_value = quote(encode_text(values[name]), safe="")
                path = path.replace(f"{{{name}}}", encoded_value)
                if parameter["in"] == "query":
                    query_fields.append(f"{name}={encoded_value}")
        url = f"{path}?{'&'.join(query_fields)}"

        media_type, schema = get_body_schema(operation)
        if schema is None:
            return phone.request(method, url)
        body = {name: values[name] for name in schema["properties"] if name in values}
        if media_type == "application/json":
            headers = {"Content-Type": media_type}
            return phone.request(method, url, content=json.dumps(body), headers=headers)
        fields = {name: (None, encode_text(value)) for name, value in body.items()}
        return phone.request(method, url, files={"file": ("photo.jpg", create_jpeg())} | fields)


def encode_text(value):
    return str(value).encode(errors="surrogatepass")
