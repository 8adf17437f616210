"""Crash diagnostics sent by the app."""
