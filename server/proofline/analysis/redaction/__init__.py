"""Reversible removal of email addresses, phone numbers and links before a model call."""

from proofline.analysis.redaction.redactor import Redactor, UnknownPlaceholderError

__all__ = ["Redactor", "UnknownPlaceholderError"]
