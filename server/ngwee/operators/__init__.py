"""Operator accounts, sessions and password reset."""
