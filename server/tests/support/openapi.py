import json

from tests.support.databases import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
}


def get_body_schema(operation):
    """Return the media type and self-contained schema of the request body, or None twice."""
    if "requestBody" not in operation:
        return None, None
    [(media_type, content)] = operation["requestBody"]["content"].items()
    return media_type, inline_references(content["schema"])


def inline_references(schema):
    if isinstance(schema, list):
        return [inline_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return inline_references(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return {key: inline_references(value) for key, value in schema.items()}
