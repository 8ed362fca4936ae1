"""The operations of openapi.json, and a valid request for each of them."""

import json
from collections import defaultdict
from dataclasses import dataclass

from dev.processes import SERVER_DIRECTORY
from proofline.models.base import generate_id
from tests.support.drafts import approve_draft, finish_draft, post_draft, prepare_account
from tests.support.facts import build_education, build_fact, build_job
from tests.support.posting_requests import NORTHWIND_URL, put_answer, read_requirements
from tests.support.purchases import build_fake_receipt, get_account_token

SPECIFICATION = json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))
RESUME_TEXT = (SERVER_DIRECTORY / "dev/demo/resume.txt").read_text("utf-8")
CONTACT = {"name": "Lena Sato", "connection": "alumni", "contactedOn": "2027-01-04"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.definition["operationId"]

    @property
    def json_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    @property
    def id_parameters(self):
        names = [parameter["name"] for parameter in self.definition.get("parameters", [])]
        return [name for name in names if name.endswith("_id")]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in SPECIFICATION["paths"].items()
    for method, definition in definitions.items()
]
SIGNED_IN_OPERATIONS = [item for item in OPERATIONS if "security" in item.definition]


def list_string_fields(schema, path=()):
    """Yield the path and the schema of each string in `schema`. An array's items are index 0."""
    if "$ref" in schema:
        schema = SPECIFICATION["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    for alternative in schema.get("anyOf", []):
        yield from list_string_fields(alternative, path)
    for name, item in schema.get("properties", {}).items():
        yield from list_string_fields(item, (*path, name))
    if "items" in schema:
        yield from list_string_fields(schema["items"], (*path, 0))
    if schema.get("type") == "string":
        yield path, schema


def create_unknown_ids():
    return defaultdict(generate_id, connection="alumni")


def populate_account(client):
    """Create one row of each kind, and return the ids by the names of the path parameters."""
    fact_base = prepare_account(client)
    posting = read_requirements(client, "Experience with Kubernetes", "Experience with Figma")
    put_answer(client, posting, "Kubernetes", None)
    draft = finish_draft(client, post_draft(client, posting["id"]))
    assert approve_draft(client, draft).status_code == 200
    contact_id = generate_id()
    client.put(f"/applications/{draft['applicationId']}/contacts/{contact_id}", json=CONTACT)
    return {
        "posting_id": posting["id"],
        "question_id": posting["questions"][1]["id"],
        "declined_skill_id": posting["questions"][0]["id"],
        "draft_id": draft["id"],
        "line_id": draft["resumeLines"][0]["id"],
        "application_id": draft["applicationId"],
        "contact_id": contact_id,
        "connection": "alumni",
        "job_id": fact_base["jobs"][0]["id"],
        "education_id": fact_base["education"][0]["id"],
        "fact_id": fact_base["jobs"][0]["facts"][0]["id"],
        "account_token": get_account_token(client),
    }


def build_body(operation, ids):
    """Raise KeyError for a new operation, until it has a sample here."""
    if operation.json_schema is None:
        return None
    key = {"idempotencyKey": generate_id()}
    return {
        "requestCode": {"email": "lena@example.com"},
        "verifyCode": {"email": "lena@example.com", "code": "123456"},
        "verifyPlatformSignIn": {"provider": "apple", "idToken": "token", "nonce": "nonce"},
        "updateAccount": {"targetTitles": ["Strategy"], "targetCities": ["Seattle"]},
        "pasteResume": {"text": RESUME_TEXT},
        "saveFacts": {
            "profile": {"fullName": "Maya Castillo", "links": ["maya.example"], "confirmed": True},
            "jobs": [build_job(id=ids["job_id"], facts=[build_fact("Led 9", id=ids["fact_id"])])],
            "education": [build_education(id=ids["education_id"], facts=[build_fact()])],
            "additional": [build_fact()],
            "otherLines": [build_fact()],
            "deletedIds": [generate_id()],
            "orderedIds": [generate_id()],
        },
        "readPosting": {"url": NORTHWIND_URL},
        "readPostingText": {"text": "Product Manager\nRequirements\n- Experience with SQL"},
        "updatePosting": {"motivation": "I use the product every week."},
        "answerQuestion": {"answer": "Designed 4 prototypes in Figma"},
        "createDraft": {"postingId": ids["posting_id"], **key},
        "requestRevision": {"instruction": "Make it shorter", **key},
        "decideLine": {"decision": "edited", "editedText": "Cut delivery time 18%"},
        "setLayout": {"layout": "minimal"},
        "exportWordDocument": {"kind": "resume"},
        "updateApplication": {"notes": "Ask about the team"},
        "changeStage": {"stage": "applied", "appliedAt": "2027-01-04"},
        "editOutreachNote": {"text": "Hi [name], we share [school]."},
        "saveContact": dict(CONTACT),
        "verifyPurchase": {
            "store": "apple",
            "packId": "credits_10",
            "receipt": build_fake_receipt(ids["account_token"], generate_id()),
        },
        "createSearch": {"titles": ["Product manager"], "cities": ["Seattle"], **key},
    }[str(operation)]


def send_request(client, operation, ids, *, field_path=None, field_value=None):
    """Send the sample request of `operation`, with the body's `field_path` replaced if given."""
    url = operation.path.format_map(ids)
    if "requestBody" in operation.definition and operation.json_schema is None:
        resume_path = SERVER_DIRECTORY / "benchmarks/data/resumes/chen-one-line-header.pdf"
        return client.request(operation.method, url, files={"file": resume_path.read_bytes()})
    body = build_body(operation, ids)
    if field_path:
        parent = body
        for key in field_path[:-1]:
            parent = parent[key]
        parent[field_path[-1]] = field_value
    # Unlike the client's own encoder, json.dumps escapes a lone surrogate.
    content = json.dumps(body) if body else None
    headers = {"Content-Type": "application/json"}
    return client.request(operation.method, url, content=content, headers=headers)
