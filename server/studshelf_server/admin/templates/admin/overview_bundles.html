<section>
  <h2>Versions</h2>
  <ul class="card list">
    {% for bundle in bundles %}
      <li class="row">
        <span class="tile {{ 'accent' if bundle is sameas current_bundle else 'neutral' }}">{{ ui.icon("layers") }}</span>
        <div>
          <h3><code>{{ bundle.sha256|version }}</code></h3>
          <p class="muted">{{ bundle.built_at|time }} · {{ ui.count(bundle.set_count, "set") }}</p>
        </div>
        {% if bundle is sameas current_bundle %}
          <span class="badge success">{{ ui.icon("check") }}Current</span>
        {% else %}
          {% set label = "Roll back" if current_bundle and bundle.built_at < current_bundle.built_at else "Restore" %}
          {% set dialog_id = "restore-" ~ bundle.sha256 %}
          <button class="link" popovertarget="{{ dialog_id }}">{{ label }}</button>
          {% call ui.confirmation(dialog_id, "Publish " ~ bundle.sha256|version ~ " again?", url_for(".restore_version", sha256=bundle.sha256), label) %}
            Phones get this version at their next check. It stays current until a build finds changed data.
          {% endcall %}
        {% endif %}
      </li>
    {% endfor %}
  </ul>
</section>
