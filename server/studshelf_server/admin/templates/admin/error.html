{% extends "admin/base.html" %}
{% import "admin/components.html" as ui %}
{% block title %}{{ title }}{% endblock %}

{% block body %}
  <main class="centered">
    {{ ui.logo() }}
    <h1>{{ title }}</h1>
    <p class="muted">{{ message }}</p>
    <a class="button primary" href="{{ url_for('admin.overview.show_overview') }}">Back to the catalog</a>
  </main>
{% endblock %}
