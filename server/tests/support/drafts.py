"""An account that can draft. The model sees its entries as E1 to E4 and its facts as F1 to F5."""

from proofline.models.base import generate_id
from proofline.models.postings import Posting
from tests.support.facts import build_education, build_fact, build_job, save_facts

ROUTES_FACT = "Cut delivery time 18% across 14 depots by redesigning routes"
DASHBOARD_FACT = "Built a weekly SQL dashboard used by 3 regional directors"
DILIGENCE_FACT = "Supported due diligence on 3 acquisitions"
TRAINING_FACT = "Trained 12 planners on a new inventory system"
SKILLS_FACT = "Skills: Excel, Tableau"


def prepare_account(client):
    fact_base = save_facts(
        client,
        profile={
            "fullName": "Maya Castillo",
            "email": "maya.castillo@example.com",
            "phone": "(312) 555-0147",
            "confirmed": True,
        },
        education=[build_education()],
        jobs=[
            build_job(facts=[build_fact(ROUTES_FACT), build_fact(DASHBOARD_FACT)]),
            build_job(
                employer="Corwin Partners",
                title="Analyst",
                startDate="2019-08",
                endDate="2022-06",
                facts=[build_fact(DILIGENCE_FACT)],
            ),
            build_job(
                employer="Bluestem Foods",
                title="Planner",
                startDate="2017",
                endDate="2019",
                facts=[build_fact(TRAINING_FACT)],
            ),
        ],
        additional=[build_fact(SKILLS_FACT)],
    )
    client.patch("/account", json={"hasModelConsent": True})
    return fact_base


def add_posting(client, **overrides):
    values = {
        "title": "Product Manager Intern",
        "company": "Northwind",
        "keywords": ["SQL", "Tableau", "Kubernetes"],
        **overrides,
    }
    with client.app.state.runtime.sessions.begin() as session:
        posting = Posting(id=generate_id(), user_id=client.user_id, **values)
        session.add(posting)
    return posting.id


def post_draft(client, posting_id=None, **overrides):
    body = {"postingId": posting_id or add_posting(client), "idempotencyKey": generate_id()}
    return client.post("/drafts", json=body | overrides)


def post_revision(client, draft, instruction="Make it shorter", **overrides):
    body = {"instruction": instruction, "idempotencyKey": generate_id(), **overrides}
    return client.post(f"/drafts/{draft['id']}/revision", json=body)


def reload_draft(client, draft):
    return client.get(f"/drafts/{draft['id']}").json()


def finish_draft(client, response):
    assert response.status_code == 200, response.text
    runtime = client.app.state.runtime
    runtime.queue.run_pending_tasks(runtime)
    return reload_draft(client, response.json())


def generate_draft(client, **posting_overrides):
    return finish_draft(client, post_draft(client, add_posting(client, **posting_overrides)))


def revise_draft(client, draft, instruction="Make it shorter"):
    return finish_draft(client, post_revision(client, draft, instruction))


def decide_line(client, draft, line, decision, **fields):
    path = f"/drafts/{draft['id']}/lines/{line['id']}"
    return client.put(path, json={"decision": decision, **fields})


def approve_draft(client, draft):
    return client.post(f"/drafts/{draft['id']}/approval")


def find_line(draft, text):
    lines = draft["resumeLines"] + draft["coverLetterLines"]
    (line,) = [line for line in lines if text in (line["originalText"], line["newText"])]
    return line


def build_written_line(text, *cites):
    return {"text": text, "cites": list(cites), "reason": "The posting asks for it."}


def build_change(fact, text, *cites, action="reword"):
    return {**build_written_line(text, *cites), "fact": fact, "action": action}


def build_paragraphs(*sentences):
    opening = build_written_line("I am applying for the Product Manager Intern role at Northwind.")
    closing = build_written_line("Thank you for your time.")
    return [{"sentences": items} for items in ([opening], list(sentences), [closing])]
