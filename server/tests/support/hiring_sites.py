import httpx

from proofline.integrations.hiring_sites import HiringSites

JOB_UUID = "0b1f6c1e-52aa-4a55-9d0e-3f2f8f6f0c11"
INTRODUCTION_HTML = "<p>Fernhill Foods is a maker of frozen meals for schools and hospitals.</p>"
REQUIREMENTS = ["Experience with SQL", "3+ years of experience in pricing"]
ITEMS_HTML = "".join(f"<li>{text}</li>" for text in REQUIREMENTS)
LIST_HTML = f"<ul>{ITEMS_HTML}</ul>"
DESCRIPTION_HTML = (
    f"{INTRODUCTION_HTML}<p><strong>What you bring</strong></p>{LIST_HTML}"
    "<p>Fernhill Foods is an equal opportunity employer.</p>"
)


def create_sites(routes, boards=()):
    """Serve routes, keyed by host and path; every other request gets 404.

    A route is a response, a request handler, an HTML string or a JSON value.
    """

    def handle_request(request):
        route = routes.get(request.url.host + request.url.path, httpx.Response(404))
        if callable(route):
            route = route(request)
        if isinstance(route, httpx.Response):
            return route
        if isinstance(route, str):
            return httpx.Response(200, html=route)
        return httpx.Response(200, json=route)

    return HiringSites(httpx.MockTransport(handle_request), boards)


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})
