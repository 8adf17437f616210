"""The operator console: shared layout, access control and the dashboard."""
