import json

from tests.support.databases import SERVER_DIRECTORY

RULE_CASES = json.loads((SERVER_DIRECTORY.parent / "contracts" / "rule-cases.json").read_text())
