"""Importing this package registers every table on `Base.metadata`."""

from proofline.models import accounts, applications, credits, drafts, facts, postings, searches

__all__ = ["accounts", "applications", "credits", "drafts", "facts", "postings", "searches"]
