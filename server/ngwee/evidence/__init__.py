"""Photos of tariff notices, attached to rate tables."""
