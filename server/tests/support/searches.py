from proofline.integrations.hiring_sites import Board, ListedPosting
from proofline.models.base import generate_id

NORTHWIND = Board("Northwind", "greenhouse", "northwind")
TIDEWATER = Board("Tidewater", "lever", "tidewater")


class ScriptedHiringSites:
    """`listings` maps a board to its postings, or to the exception that reading it raises."""

    def __init__(self):
        self.listings = {}
        self.read_boards = []

    def list_postings(self, board):
        self.read_boards.append(board)
        listing = self.listings.get(board, [])
        if isinstance(listing, Exception):
            raise listing
        return listing


def build_listed_posting(title="Product Manager", location="Seattle, WA", description=None):
    posting_id = generate_id()
    url = f"https://jobs.example/{posting_id}"
    return ListedPosting(posting_id, title, (location,), url, description)


def post_search(client, **overrides):
    body = {"titles": ["Product manager"], "cities": ["Seattle"], "idempotencyKey": generate_id()}
    return client.post("/searches", json=body | overrides)


def search_roles(client, **overrides):
    response = post_search(client, **overrides)
    assert response.status_code == 200, response.text
    return response.json()["results"]


def search_titles(client, **overrides):
    return [role["title"] for role in search_roles(client, **overrides)]
