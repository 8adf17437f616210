{% extends "console/base.html" %}
{% block title %}More{% endblock %}
{% block subtitle %}Signed in as {{ get_current_operator().email }}{% endblock %}
{% block content %}
<ul class="card list">
  {% for item in navigation_items if not item.tab_label %}
  {{ ui.list_row(item.label, url=url_for(item.endpoint), icon_name=item.icon_name, tone=loop.cycle("info", "copper", "violet", "success")) }}
  {% endfor %}
</ul>
{{ ui.post_button(url_for("accounts.sign_out"), "Sign out", icon_name="arrow-right-start-on-rectangle") }}
{% endblock %}
