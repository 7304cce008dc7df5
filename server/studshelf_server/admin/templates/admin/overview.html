{% extends "admin/page.html" %}
{% block title %}Catalog{% endblock %}
{% block head %}
  {% if is_queued or is_running %}<meta http-equiv="refresh" content="3">{% endif %}
{% endblock %}

{% block content %}
  <div class="heading">
    <div>
      <h1>Catalog</h1>
      <p class="muted">Built every Wednesday at 04:00 UTC.</p>
    </div>
    <form class="actions" method="post" action="{{ url_for('.request_build') }}">
      {{ ui.csrf_field() }}
      {% if has_set_count_failure %}
        <label class="checkbox"><input type="checkbox" name="allow_set_count_drop">Allow a drop in the set count</label>
      {% endif %}
      <button class="button primary">{{ ui.icon("refresh") }}Build now</button>
    </form>
  </div>

  {% if is_running %}
    {% call ui.notice("info", "clock") %}A build is running. This page updates by itself.{% endcall %}
  {% elif is_queued %}
    {% call ui.notice("info", "clock") %}The build is queued. If it doesn't start, check that the Celery worker is running.{% endcall %}
  {% elif builds and builds[0].error %}
    {% call ui.notice("danger", "alert") %}<strong>The last build failed.</strong> {{ builds[0].error }}{% endcall %}
  {% elif has_unpublished_changes %}
    {% call ui.notice("warning", "clock") %}Some uploads or corrections aren't published yet. The next build includes them.{% endcall %}
  {% endif %}

  {% if current_bundle %}
    {% include "admin/overview_current.html" %}
  {% else %}
    {% call ui.empty_state("layers", "No catalog yet") %}Choose Build now to import the sources and publish the first version.{% endcall %}
  {% endif %}

  {% if builds %}
    <div class="columns">
      {% include "admin/overview_builds.html" %}
      {% if bundles %}{% include "admin/overview_bundles.html" %}{% endif %}
    </div>
  {% endif %}

  {% if not has_alerts %}
    <p class="muted">Failure emails are off. Set <code>MAIL_SERVER</code> and <code>ALERT_RECIPIENTS</code> to turn them on.</p>
  {% endif %}
{% endblock %}
