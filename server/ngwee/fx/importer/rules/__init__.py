"""One import rule per module. A rule's reason is shown to the operator beside the row number."""
