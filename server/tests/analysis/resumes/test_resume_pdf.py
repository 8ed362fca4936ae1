import pytest

from proofline.analysis.resumes import parse_resume_file
from tests.support.resume_files import (
    build_pdf,
    build_pdf_writer,
    draw_job_header,
    draw_text,
    list_headers,
    save_pdf,
)

EXPECTED_HEADERS = [("Alder Logistics", "Operations Manager", "2022", "2025")]
LONG_ROW = "Negotiated a five-year carrier agreement for the western region and presented it to the"


def parse_page(*operators):
    return parse_resume_file(build_pdf([*draw_job_header(), *operators]))


def test_reads_by_position_and_not_by_drawing_order():
    assert list_headers(parse_resume_file(build_pdf(draw_job_header()[::-1]))) == EXPECTED_HEADERS


@pytest.mark.parametrize(
    "marker",
    [draw_text(76, 124, "•"), draw_text(76, 124, "n", "symbol"), "78 669 3 3 re f"],
    ids=["character", "symbol font", "drawn shape"],
)
def test_reads_bullet_marker(marker):
    assert parse_page(marker, draw_text(90, 124, "Top Seller")).jobs[0].bullets == ["Top Seller"]


def test_joins_capitalized_row_under_hanging_indent():
    resume = parse_page(
        draw_text(76, 124, "•"),
        draw_text(90, 124, f"{LONG_ROW} Chief"),
        draw_text(90, 136, "Operating Officer"),
    )

    assert resume.jobs[0].bullets == [f"{LONG_ROW} Chief Operating Officer"]


def test_joins_bullet_across_running_header():
    first_page = [*draw_job_header(), draw_text(76, 720, "•"), draw_text(90, 720, LONG_ROW)]
    second_page = [draw_text(72, 40, "Maya Castillo | Page 2"), draw_text(90, 72, "board")]

    resume = parse_resume_file(build_pdf(first_page, second_page))

    assert resume.jobs[0].bullets == [f"{LONG_ROW} board"]


def test_joins_date_range_that_wraps_in_margin():
    resume = parse_page(
        draw_text(72, 140, "September 2019 –"),
        draw_text(180, 140, "Birch Bank", "bold"),
        draw_text(72, 152, "August 2021"),
        draw_text(180, 152, "Analyst"),
    )

    assert list_headers(resume)[1] == ("Birch Bank", "Analyst", "2019-09", "2021-08")


def test_reads_file_that_only_restricts_editing():
    writer = build_pdf_writer(draw_job_header())
    writer.encrypt(user_password="", owner_password="owner", algorithm="AES-256")

    assert list_headers(parse_resume_file(save_pdf(writer))) == EXPECTED_HEADERS


def test_reads_page_that_is_stored_sideways():
    writer = build_pdf_writer(["0 1 -1 0 792 0 cm", *draw_job_header()])
    writer.pages[0].rotate(90)

    assert list_headers(parse_resume_file(save_pdf(writer))) == EXPECTED_HEADERS


def test_skips_malformed_operators():
    assert list_headers(parse_page("/Missing Do", "1 0 cm", "BT Td ET")) == EXPECTED_HEADERS


def test_year_alone_on_last_row_ends_its_bullet():
    text = "Cleared the backlog of delayed orders at every regional warehouse by December"
    page = [*draw_job_header(), draw_text(72, 124, "•"), draw_text(84, 124, text)]

    resume = parse_resume_file(build_pdf([*page, draw_text(84, 136, "2023")]))

    assert resume.jobs[0].bullets == [f"{text} 2023"]


def test_glyph_drawn_after_its_row_keeps_its_position():
    # In 10 pt Helvetica, 'Saved ' is 31.13 points wide and '£' is 5.56.
    row = [draw_text(84, 124, "Saved "), draw_text(120.69, 124, "40M"), draw_text(115.13, 124, "£")]

    resume = parse_resume_file(build_pdf([*draw_job_header(), draw_text(72, 124, "•"), *row]))

    assert resume.jobs[0].bullets == ["Saved £40M"]


def test_running_header_of_two_rows_is_removed():
    header = [draw_text(72, 36, "Maya Castillo"), draw_text(72, 48, "Austin, TX | m@example.com")]
    second_title = [draw_text(72, 72, "Analyst"), draw_text(480, 72, "2019 – 2022")]

    resume = parse_resume_file(build_pdf(header + draw_job_header()[1:], header + second_title))

    assert [job.employer for job in resume.jobs] == ["Alder Logistics", "Alder Logistics"]
    assert resume.other_lines == []
