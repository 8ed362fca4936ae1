import pytest

from proofline.analysis.roles.locations import (
    build_posting_keys,
    build_target_keys,
    parse_locations,
)


def is_match(targets, text):
    target_keys = build_target_keys(targets).keys()
    return any(target_keys & build_posting_keys(location) for location in parse_locations(text))


@pytest.mark.parametrize(
    ("target", "text"),
    [
        ("NYC", "New York, NY, United States"),
        ("new york, ny", "New York City"),
        ("New York", "New York, New York"),
        ("New York", "NY - New York - 383 Madison Ave"),
        ("New York", "San Francisco, Seattle, New York"),
        ("New York", "Hybrid - Jersey City, NJ"),
        ("Bay Area", "US-CA-Menlo Park"),
        ("SF", "San Francisco Bay Area"),
        ("Seattle", "United States, Washington, Redmond"),
        ("Seattle", "Austin, TX • Seattle, WA"),
        ("Washington, D.C.", "Washington, District of Columbia"),
        ("DC", "McLean, Virginia"),
        ("LA", "Los Angeles, CA"),
        ("New Orleans", "New Orleans, LA"),
        ("Greater Boston Area", "Cambridge, MA"),
        ("London", "LONDON, United Kingdom"),
        ("Toronto", "Toronto, ON, CA"),
        ("Berlin", "Berlin, DE"),
        ("Barcelona", "Barcelona, Catalonia, ESP"),
        ("Sao Paulo", "São Paulo, Brazil"),
        ("Bangalore", "Bengaluru, Karnataka, India"),
        ("Singapore", "Singapore"),
        ("Singapore", "Changi Business Park, Singapore"),
        ("Boise", "Boise, Idaho"),
        ("Boise, ID", "Boise, ID, United States"),
        ("Boise, ID", "Boise"),
        ("La Jolla", "La Jolla, CA"),
        ("Texas", "Austin, TX"),
        ("West Coast", "Portland, OR"),
        ("Germany", "Munich"),
        ("Remote", "Remote - India"),
        ("Remote", "Chicago, IL or Remote"),
        ("Remote US", "United States (Remote)"),
    ],
)
def test_location_matches(target, text):
    assert is_match([target], text)


@pytest.mark.parametrize(
    ("target", "text"),
    [
        ("New York", "Albany, New York"),
        ("New York", "Syracuse, New York"),
        ("York", "New York, NY"),
        ("Washington DC", "Seattle, Washington"),
        ("Washington DC", "Spokane, Washington"),
        ("Washington DC", "Arlington, TX"),
        ("Portland", "Portland, ME, United States"),
        ("Boston", "Cambridge, United Kingdom"),
        ("London", "London, Ontario"),
        ("Paris", "Paris, TX"),
        ("Bay Area", "San Jose, Costa Rica"),
        ("LA", "Baton Rouge, LA"),
        ("New York", "Newark, DE, United States"),
        ("Austin", "Dallas, TX"),
        ("Springfield, IL", "Springfield, MO"),
        ("Remote", "Hybrid - London"),
    ],
)
def test_location_with_a_similar_name_does_not_match(target, text):
    assert not is_match([target], text)


@pytest.mark.parametrize(
    ("text", "expected"), [("Remote - US", True), ("Remote", True), ("Remote - India", False)]
)
def test_remote_is_limited_to_the_countries_of_the_other_targets(text, expected):
    assert is_match(["Seattle", "Remote"], text) is expected
