{% extends "admin/page.html" %}
{% block title %}{{ report.file_name }}{% endblock %}

{% block content %}
  <div class="heading">
    <div>
      <a class="link" href="{{ url_for('.list_files') }}">‹ Files</a>
      <h1>{{ report.file_name }}</h1>
      <p class="muted">{% include "admin/report_summary.html" %}</p>
    </div>
    <form method="post" action="{{ url_for('admin.overview.request_build') }}">
      {{ ui.csrf_field() }}
      <button class="button primary">{{ ui.icon("refresh") }}Build now</button>
    </form>
  </div>

  {% if report.problems %}
    <section>
      <h2>{{ ui.count(report.problem_count, "problem") }}</h2>
      <ul class="card list">
        {% for problem in report.problems %}
          <li class="row"><span class="badge warning">Line {{ problem.line }}</span><div>{{ problem.message }}</div></li>
        {% endfor %}
      </ul>
    </section>
    <p class="muted">
      {% if report.problem_count > report.problems|length %}The first {{ report.problems|length|number }} are listed.{% endif %}
      Everything else was imported. You can upload a file with only the fixed rows.
    </p>
  {% else %}
    {% call ui.empty_state("check", "Nothing was skipped") %}Every value in the file was imported.{% endcall %}
  {% endif %}
{% endblock %}
