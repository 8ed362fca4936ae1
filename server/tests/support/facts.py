from proofline.models.base import generate_id


def build_fact(text="Cut delivery time 18% across 14 depots", **overrides):
    return {"id": generate_id(), "text": text, "confirmed": True, **overrides}


def build_job(**overrides):
    return {
        "id": generate_id(),
        "employer": "Alder Logistics",
        "title": "Operations Manager",
        "startDate": "2022-07",
        "endDate": "2025-06",
        "confirmed": True,
        "facts": [build_fact()],
        **overrides,
    }


def build_education(**overrides):
    return {
        "id": generate_id(),
        "school": "Lakeshore School of Business",
        "degree": "MBA",
        "endDate": "2027",
        "confirmed": True,
        "facts": [],
        **overrides,
    }


def save_facts(client, **update):
    response = client.put("/facts", json=update)
    assert response.status_code == 200, response.text
    return response.json()


def list_texts(facts):
    return [fact["text"] for fact in facts]
