import re
from dataclasses import dataclass
from functools import lru_cache

from proofline.analysis.redaction.emails import find_email_spans
from proofline.analysis.redaction.links import find_link_spans
from proofline.analysis.redaction.phones import find_phone_spans

_LABEL = "EMAIL|PHONE|URL|TEXT"
# Models sometimes change a placeholder's case or separator, or drop its brackets.
_PLACEHOLDER = re.compile(rf"(?i:\[ ?(?:{_LABEL})[ _-]?\d+ ?\])|(?:{_LABEL})_\d+")

# Each character maps to one character, so offsets in the folded text hold in the original.
_ASCII_FOLDING = {
    **{code_point: code_point - 0xFEE0 for code_point in range(0xFF01, 0xFF5F)},
    **dict.fromkeys(map(ord, "\u00a0\u2002\u2003\u2007\u2009\u200a\u202f\u3000"), ord(" ")),
    **dict.fromkeys(map(ord, "\u2010\u2011\u2012\u2013\u2212"), ord("-")),
    # Invisible characters that PDF and web text carry inside addresses and numbers.
    **dict.fromkeys(map(ord, "\u00ad\u200b\u200c\u200d\u2060"), ord("-")),
    ord("’"): ord("'"),
}


class UnknownPlaceholderError(ValueError):
    """The text holds a placeholder that this Redactor did not issue."""


@dataclass
class _Span:
    start: int
    end: int
    label: str


class Redactor:
    """Holds the placeholders of one model call. Equal values get equal placeholders."""

    def __init__(self) -> None:
        self._placeholder_by_value: dict[str, str] = {}
        self._value_by_key: dict[str, str] = {}
        self._count_by_label: dict[str, int] = {}

    def redact(self, text: str) -> str:
        parts: list[str] = []
        offset = 0
        for span in _find_spans(text):
            value = text[span.start : span.end]
            parts += [text[offset : span.start], self._issue_placeholder(span.label, value)]
            offset = span.end
        return "".join(parts) + text[offset:]

    def restore(self, text: str) -> str:
        """Replace each placeholder with its value, or raise UnknownPlaceholderError."""
        return _PLACEHOLDER.sub(self._get_value, text)

    def _issue_placeholder(self, label: str, value: str) -> str:
        if value not in self._placeholder_by_value:
            self._count_by_label[label] = self._count_by_label.get(label, 0) + 1
            placeholder = f"[{label}_{self._count_by_label[label]}]"
            self._placeholder_by_value[value] = placeholder
            self._value_by_key[_build_key(placeholder)] = value
        return self._placeholder_by_value[value]

    def _get_value(self, match: re.Match[str]) -> str:
        value = self._value_by_key.get(_build_key(match[0]))
        if value is None:
            raise UnknownPlaceholderError(f"placeholder={match[0]} was not issued")
        return value


def _build_key(placeholder: str) -> str:
    return "".join(filter(str.isalnum, placeholder)).upper()


# The three model calls of a draft repeat most of their texts.
@lru_cache(maxsize=4096)
def _find_spans(text: str) -> tuple[_Span, ...]:
    """Return disjoint spans in order. Overlapping matches merge, so no fragment is left."""
    folded_text = text.translate(_ASCII_FOLDING)
    spans = [
        *(_Span(*span, "EMAIL") for span in find_email_spans(folded_text)),
        *(_Span(*span, "URL") for span in find_link_spans(folded_text)),
        *(_Span(*span, "PHONE") for span in find_phone_spans(folded_text)),
        # Text that already looks like a placeholder is replaced too, or restore would change it.
        *(_Span(*match.span(), "TEXT") for match in _PLACEHOLDER.finditer(text)),
    ]
    merged_spans: list[_Span] = []
    for span in sorted(spans, key=lambda span: (span.start, -span.end)):
        if merged_spans and span.start < merged_spans[-1].end:
            merged_spans[-1].end = max(merged_spans[-1].end, span.end)
        else:
            merged_spans.append(span)
    return tuple(merged_spans)
