"""Match and rank posting titles and locations against the targets of a search."""
