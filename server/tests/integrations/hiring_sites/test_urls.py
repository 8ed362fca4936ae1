import pytest

from proofline.integrations.hiring_sites import InvalidUrlError, extract_url, normalize_posting_url

URL = "https://careers.example/jobs/12"


@pytest.mark.parametrize(
    "text",
    [
        f"  {URL}\n",
        f"Check out this job at Fernhill: {URL}.",
        f"({URL})",
        f"<{URL}>",
        f"“{URL}”",
        f"[Pricing Manager]({URL})",
        f"\u200b{URL}\u200b",
        "HTTPS://Careers.Example/jobs/12",
        "careers.example/jobs/12",
        "https://user:secret@careers.example/jobs/12",
    ],
)
def test_extracts_url(text):
    assert extract_url(text) == URL


def test_keeps_parentheses_that_belong_to_url():
    assert extract_url(f"{URL}-(remote)") == f"{URL}-(remote)"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Pricing Manager",
        "ftp://careers.example/12",
        "https://",
        "https://[::1",
        "https://careers.example:99999/",
        f"{URL}{'1' * 2048}",
    ],
    ids=lambda text: text[:40],
)
def test_refuses_text_without_web_url(text):
    with pytest.raises(InvalidUrlError):
        extract_url(text)


@pytest.mark.parametrize(
    "url",
    [
        f"{URL}/",
        f"{URL}/apply",
        f"{URL}?utm_source=mail&gh_src=abc#top",
        f"{URL}?gh_jid=12",
        "http://www.careers.example/en-US/jobs/12",
    ],
)
def test_links_to_same_posting_normalize_equally(url):
    assert normalize_posting_url(url) == URL


@pytest.mark.parametrize("suffix", ["?gh_jid={}", "?currentJobId={}", "#/jobs/{}"])
def test_links_to_different_postings_stay_different(suffix):
    first, second = (f"https://careers.example/open{suffix.format(number)}" for number in (1, 2))

    assert normalize_posting_url(first) != normalize_posting_url(second)
