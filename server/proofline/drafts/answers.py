"""The shapes of the model's answers. `F` and `E` references are those of the request."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field

from proofline.core.limits import MAX_LINE_CHARACTERS


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


Text = Annotated[str, Field(max_length=MAX_LINE_CHARACTERS), AfterValidator(_collapse_whitespace)]


class CitedText(BaseModel):
    text: Text
    cites: list[str]


class WrittenLine(CitedText):
    reason: Text


class BulletChange(WrittenLine):
    fact: str
    action: Literal["reword", "remove"]


class BulletAddition(WrittenLine):
    entry: str


class ResumeAnswer(BaseModel):
    changes: list[BulletChange]
    additions: list[BulletAddition]
    summary: WrittenLine
    skill_lines: list[WrittenLine]


class Paragraph(BaseModel):
    sentences: Annotated[list[WrittenLine], Field(min_length=1)]


class LetterAnswer(BaseModel):
    # The minimum rejects an apology or a refusal that arrives as a one-paragraph letter.
    paragraphs: Annotated[list[Paragraph], Field(min_length=3)]
    alumni_note: CitedText
    former_colleague_note: CitedText


class Verdict(BaseModel):
    line: int
    is_supported: bool
    unsupported_text: Text
    explanation: Text


class VerificationAnswer(BaseModel):
    verdicts: list[Verdict]
