from dev.hiring_sites.catalog import FICTIONAL_POSTINGS
from proofline.analysis.postings.keywords import extract_keywords
from proofline.integrations.hiring_sites.html_text import convert_html_to_text

POSTING = """Fernhill is a leader in e-commerce.
Responsibilities
- Own forecasting for our Salesforce partnership team
Requirements
- Experience with SQL and Pricewise
Nice to have
- Tableau
Benefits
- Coaching and a healthcare plan
"""


def test_ranks_required_then_preferred_then_duties():
    assert extract_keywords(POSTING)[:4] == ["SQL", "Pricewise", "Tableau", "Forecasting"]


def test_omits_introduction_benefits_and_company_name():
    keywords = extract_keywords(POSTING, company="Salesforce")

    assert not {"E-commerce", "Mentoring", "Healthcare", "Salesforce"} & set(keywords)


def test_every_fictional_posting_has_8_to_15_keywords():
    texts = {convert_html_to_text(posting.description_html) for posting in FICTIONAL_POSTINGS}

    assert {len(extract_keywords(text)) for text in texts} <= set(range(8, 16))
