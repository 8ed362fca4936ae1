from proofline.models.applications import Application
from proofline.models.base import generate_id

NORTHWIND_URL = "https://careers.northwind.example/jobs/4821"


def read_link(client, url=NORTHWIND_URL):
    response = client.post("/postings/read", json={"url": url})
    assert response.status_code == 200, response.text
    return response.json()["posting"]


def read_requirements(client, *requirements):
    text = "Product Manager\nCompany: Fernhill\nRequirements\n- " + "\n- ".join(requirements)
    return client.post("/postings/text", json={"text": text}).json()["posting"]


def list_subjects(posting):
    return [question["subject"] for question in posting["questions"]]


def put_answer(client, posting, subject, answer, **entry):
    question = next(item for item in posting["questions"] if item["subject"] == subject)
    path = f"/postings/{posting['id']}/questions/{question['id']}"
    return client.put(path, json={"answer": answer, **entry})


def insert_application(runtime, client, posting):
    with runtime.sessions.begin() as session:
        application = Application(
            user_id=client.user_id, posting_id=posting["id"], latest_draft_id=generate_id()
        )
        session.add(application)
        session.flush()
        return application.id
