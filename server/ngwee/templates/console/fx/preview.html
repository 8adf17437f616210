{% extends "console/fx/_import_page.html" %}
{% import "console/fx/_macros.html" as fx_ui %}
{% set section = "fx" %}
{% block title %}Check before importing{% endblock %}
{% block content %}
{% set write_count = plan.counts.added + plan.counts.changed %}
<div class="card stack">
  {{ fx_ui.count_stats(plan.counts, ["To add", "To change", "Already there", "Skipped"]) }}
  {% if plan.warnings %}
  {% call ui.notice("warning") %}
    <strong>Check the newest rates, which phones will show</strong>
    <ul>{% for warning in plan.warnings %}<li>{{ warning }}</li>{% endfor %}</ul>
  {% endcall %}
  {% endif %}
  {% if not write_count %}
  {{ ui.notice("info", "There is nothing to import: every usable rate in this file is already there.") }}
  {% endif %}
  <div class="button-row">
    {% if write_count %}
    {{ ui.post_button(url_for(".confirm_import", import_id=rate_import.id), "Import " ~ write_count | counted("rate"), "primary") }}
    {% endif %}
    {{ ui.post_button(url_for(".discard_import", import_id=rate_import.id), "Discard") }}
  </div>
</div>
<div class="import-lists">
  {% if write_count %}
  <div class="stack">
    {% call(change) fx_ui.folded_list("To change", plan.changed_rates) %}{{ fx_ui.rate_item(*change) }}{% endcall %}
    {% call(rate) fx_ui.folded_list("To add, newest first", plan.added_rates) %}{{ fx_ui.rate_item(rate) }}{% endcall %}
  </div>
  {% endif %}
  {{ fx_ui.skipped_list("Skipped, last row first", plan.skipped_cells | reverse | list) }}
</div>
{% endblock %}
