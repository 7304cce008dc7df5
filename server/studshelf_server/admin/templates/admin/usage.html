{% extends "admin/page.html" %}
{% block title %}Usage{% endblock %}

{% macro ranking(title, counter, is_event=false) %}
  {% if counter %}
    <section>
      <h2>{{ title }}</h2>
      <ul class="card stack">
        {% for name, message_count in counter.most_common(10) %}
          <li class="rank accent">
            <span>{{ name|replace("_", " ")|capitalize if is_event else name }}</span><strong>{{ message_count|number }}</strong>
            <progress value="{{ message_count }}" max="{{ counter.values()|max }}" aria-hidden="true"></progress>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
{% endmacro %}

{% block content %}
  {% set days = summary.launches_by_day|list %}
  <div>
    <h1>Usage</h1>
    <p class="muted">The last {{ days|length }} days, from phones that share anonymous usage. Only daily counts are kept.</p>
  </div>

  {% if summary.events or summary.errors %}
    {% set peak_count = summary.launches_by_day.values()|max %}
    <section class="card stack">
      <dl class="figures">
        <div><dt>App launches</dt><dd>{{ summary.events["app_opened"]|number }}</dd></div>
        <div><dt>Most in a day</dt><dd>{{ peak_count|number }}</dd></div>
        <div><dt>Errors</dt><dd>{{ summary.errors.total()|number }}</dd></div>
      </dl>
      <svg class="chart" role="img" aria-label="App launches per day">
        {% for day, launch_count in summary.launches_by_day.items() %}
          {% set height = 2 + 98 * launch_count / (peak_count or 1) %}
          <rect x="{{ (loop.index0 + 0.1) * 100 / loop.length }}%" y="{{ 100 - height }}%" width="{{ 80 / loop.length }}%" height="{{ height }}%" rx="3">
            <title>{{ day|day }}: {{ launch_count|number }}</title>
          </rect>
        {% endfor %}
      </svg>
      <p class="heading muted"><span>{{ days|first|day }}</span><span>{{ days|last|day }}</span></p>
    </section>
    <div class="columns">{{ ranking("Events", summary.events, is_event=true) }}{{ ranking("Top screens", summary.screens) }}</div>
    {% if summary.errors %}
      <section>
        <h2>Most frequent errors</h2>
        <ul class="card list">
          {% for (error_class, screen, app_version), report_count in summary.errors.most_common(50) %}
            <li class="row">
              <span class="tile danger">{{ ui.icon("alert") }}</span>
              <div>
                <h3>{{ error_class }}</h3>
                <p class="muted">{{ screen or "No screen" }}{% if app_version %} · version {{ app_version }}{% endif %}</p>
              </div>
              <strong>{{ report_count|number }}</strong>
            </li>
          {% endfor %}
        </ul>
      </section>
    {% endif %}
  {% else %}
    {% call ui.empty_state("chart", "Nothing reported yet") %}Counts appear once someone turns on “Share anonymous usage” in the app's Settings.{% endcall %}
  {% endif %}
{% endblock %}
