<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Studshelf</title>
    <link rel="icon" href="{{ url_for('admin.static', filename='logo.png') }}">
    {% for name in ["theme", "layout", "components", "forms"] %}
      <link rel="stylesheet" href="{{ url_for('admin.static', filename=name ~ '.css') }}">
    {% endfor %}
    {% block head %}{% endblock %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
