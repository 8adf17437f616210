"""Rate packs: validation, drafts, publication and the feed endpoint."""
