"""Turns an exchange-rate file into checked rates. No module here touches the database."""
