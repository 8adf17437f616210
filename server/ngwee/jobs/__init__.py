"""Background jobs on Celery, and the record of each run."""
