{# Layout of signed-in pages. Set `section`; fill title and content, and optionally back, subtitle and actions. #}
{% extends "console/document.html" %}
{% import "console/macros.html" as ui %}

{% macro navigation_link(endpoint, icon_name, label, is_current) %}
<a href="{{ url_for(endpoint) }}" {% if is_current %}aria-current="page"{% endif %}>{{ icon(icon_name, 22) }}<span>{{ label }}</span></a>
{% endmacro %}

{% block body %}
<a class="skip-link" href="#content">Skip to the content</a>
<div class="shell">
  <nav class="sidebar" aria-label="Sections">
    {{ ui.brand() }}
    {% for item in navigation_items %}
    {{ navigation_link(item.endpoint, item.icon_name, item.label, item.section == section) }}
    {% endfor %}
    <div class="sidebar-footer">
      <p class="caption">{{ get_current_operator().email }}</p>
      {{ ui.post_button(url_for("accounts.sign_out"), "Sign out", icon_name="arrow-right-start-on-rectangle") }}
    </div>
  </nav>
  <main id="content" class="page">
    <header class="page-header">
      {% block back %}{% endblock %}
      <div class="page-heading">
        <h1>{{ self.title() }}</h1>
        <div class="button-row">{% block actions %}{% endblock %}</div>
      </div>
      <p class="secondary">{% block subtitle %}{% endblock %}</p>
    </header>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
  <nav class="tab-bar" aria-label="Sections">
    {% set tab_items = navigation_items | selectattr("tab_label") | list %}
    {% for item in tab_items %}
    {{ navigation_link(item.endpoint, item.icon_name, item.tab_label, item.section == section) }}
    {% endfor %}
    {{ navigation_link("console.list_more_sections", "ellipsis-horizontal-circle", "More", section not in tab_items | map(attribute="section")) }}
  </nav>
</div>
{% endblock %}
