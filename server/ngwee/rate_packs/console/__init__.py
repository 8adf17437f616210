"""Console pages for editing, reviewing and publishing packs."""
