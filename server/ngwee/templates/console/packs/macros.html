{# Components of the pack pages. #}
{% import "console/macros.html" as ui %}

{% macro draft_bar(workspace) %}
{% if workspace.changed_keys %}
<div class="action-bar">
  <div class="row-text">
    <strong>Your draft</strong>
    <span class="caption">{{ workspace.summary }}</span>
  </div>
  <a class="button button-primary" href="{{ url_for('drafts.review_draft') }}">Review</a>
</div>
{% endif %}
{% endmacro %}

{% macro no_pack_state() %}
{% call ui.empty_state("archive-box", "No pack is published", "Phones use the rates that came with the app. Upload that pack file to start.") %}
<a class="button button-primary" href="{{ url_for('drafts.upload_pack') }}">Upload a pack file</a>
{% endcall %}
{% endmacro %}

{% macro staleness_pill(stale_table) %}
{% if stale_table.is_expired %}{{ ui.pill("Expired", "error") }}{% else %}{{ ui.pill("Review due", "warning") }}{% endif %}
{% endmacro %}

{% macro problem_list(title, messages) %}
{% if messages %}
{% call ui.notice("error") %}
<strong>{{ title }}</strong>
<ul>{% for message in messages %}<li>{{ message }}</li>{% endfor %}</ul>
{% endcall %}
{% endif %}
{% endmacro %}

{% macro editor_notices(form, is_stale, is_in_draft) %}
{% if is_stale %}
{% call ui.notice("error") %}
<p>Not saved: these figures were changed elsewhere after you opened this page. Note what you typed, then <a href="{{ request.full_path }}">load the current figures</a>.</p>
{% endcall %}
{% elif is_in_draft %}
{% call ui.notice("info") %}
<p>This includes changes from <a href="{{ url_for('drafts.review_draft') }}">your draft</a> that are not published yet.</p>
{% endcall %}
{% endif %}
{{ problem_list("Not saved", form.form_errors) }}
{% endmacro %}

{% macro scheduled_section(workspaces) %}
{% if workspaces %}
<section class="stack">
  {{ ui.section_header("Scheduled") }}
  <ul class="card list">
    {% for workspace in workspaces %}
    {% set draft = workspace.draft %}
    {% call ui.list_row(workspace.summary, draft.scheduled_date | date ~ " · " ~ draft.operator.email, url_for("scheduled.show_draft", draft_id=draft.id), "calendar-days", "info") %}
      {% if draft.failure_message %}{{ ui.pill("Stopped", "error") }}{% elif workspace.conflicting_keys %}{{ ui.pill("Conflict", "warning") }}{% endif %}
    {% endcall %}
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endmacro %}

{# The body of a {% call %} follows the differences. #}
{% macro difference_card(part, shows_slips=false) %}
<section class="card stack">
  <h2>{{ part.title }}</h2>
  {% for group in part.groups %}
  <div class="difference-group">
    {% if group.heading %}<h3 class="caption">{{ group.heading }}</h3>{% endif %}
    {% for item in group.differences %}
    <div class="difference">
      <span>{{ item.name }}</span>
      <span class="difference-values">
        {% if item.old_text is none %}{{ ui.pill("New", "success") }}{% else %}<del>{{ item.old_text }}</del>{{ icon("arrow-right", 14) }}{% endif %}
        {% if item.new_text is none %}{{ ui.pill("Removed", "warning") }}{% else %}<ins class="amount">{{ item.new_text }}</ins>{% endif %}
      </span>
      {% if shows_slips and item.slip_warning %}{{ ui.notice("warning", "Is this right? " ~ item.slip_warning) }}{% endif %}
    </div>
    {% else %}
    <p class="difference secondary">The figures stay the same.</p>
    {% endfor %}
  </div>
  {% endfor %}
  {% if caller %}{{ caller() }}{% endif %}
</section>
{% endmacro %}
