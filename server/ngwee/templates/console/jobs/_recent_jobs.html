{% import "console/jobs/_macros.html" as jobs_ui %}
{{ jobs_ui.job_list(list_recent_jobs()) }}
