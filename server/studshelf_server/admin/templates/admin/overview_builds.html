{% set appearances = {
  "running": ("info", "clock"),
  "published": ("success", "check"),
  "unchanged": ("neutral", "equal"),
  "failed": ("danger", "alert"),
} %}
<section>
  <h2>Build history</h2>
  <ul class="card list">
    {% for build in builds %}
      {% set tone, icon_name = appearances[build.status] %}
      <li class="row">
        <span class="tile {{ tone }}">{{ ui.icon(icon_name) }}</span>
        <div>
          <h3>{{ build.status|capitalize }} {% if build.sha256 %}<code>{{ build.sha256|version }}</code>{% endif %}</h3>
          <p class="muted">
            {{ build.started_at|time }} · {{ build.started_by }}
            {% if build.finished_at %}· {{ "%.1f"|format((build.finished_at - build.started_at).total_seconds()) }}&nbsp;s{% endif %}
          </p>
          {% if build.error %}<p class="error">{{ build.error }}</p>{% endif %}
        </div>
      </li>
    {% endfor %}
  </ul>
</section>
