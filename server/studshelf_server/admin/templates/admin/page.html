{% extends "admin/base.html" %}
{% import "admin/components.html" as ui %}

{% block body %}
  <div class="shell">
    <header class="sidebar">
      <a class="brand" href="{{ url_for('admin.overview.show_overview') }}">{{ ui.logo() }}{{ ui.wordmark() }}</a>
      <nav aria-label="Main">
        {% for endpoint, icon_name, label in [
          ("admin.overview.show_overview", "layers", "Catalog"),
          ("admin.sets.list_sets", "brick", "Sets"),
          ("admin.uploads.list_files", "upload", "Files"),
          ("admin.usage.show_usage", "chart", "Usage"),
        ] %}
          <a href="{{ url_for(endpoint) }}" {% if endpoint.startswith(request.blueprint) %}aria-current="page"{% endif %}>
            {{ ui.icon(icon_name) }}{{ label }}
          </a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{{ url_for('admin.login.log_out') }}">
        {{ ui.csrf_field() }}
        <span class="muted">{{ get_current_operator().email }}</span>
        <button class="link">Log out</button>
      </form>
    </header>
    <main>
      {% for tone, message in get_flashed_messages(with_categories=true) %}
        {% call ui.notice(tone, "check" if tone == "success" else "alert") %}{{ message }}{% endcall %}
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
