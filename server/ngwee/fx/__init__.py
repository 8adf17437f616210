"""Exchange rates: the store, the feed endpoints, the importer and the console pages."""
