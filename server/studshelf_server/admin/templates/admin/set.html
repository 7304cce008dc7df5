{% extends "admin/page.html" %}
{% block title %}{{ listing.set.name }}{% endblock %}

{% block content %}
  <div>
    <a class="link" href="{{ url_for('.list_sets') }}">‹ Sets</a>
    <h1>{{ listing.set.name }}</h1>
    <p class="muted">{% include "admin/set_summary.html" %}</p>
  </div>
  {% if errors %}
    {% call ui.notice("danger", "alert") %}Nothing was saved. Check the marked fields.{% endcall %}
  {% endif %}

  <form class="stack" method="post">
    {{ ui.csrf_field() }}
    {% for title, labels in sections.items() %}
      <section>
        <h2>{{ title }}</h2>
        <div class="card fields">
          {% for field, label in labels.items() %}
            {% set imported_value = listing.imported_fields.get(field) %}
            <div class="field">
              <label for="{{ field }}">
                {{ label }}
                {% if field in listing.corrected_fields %}<span class="badge warning">Corrected</span>{% endif %}
              </label>
              <input
                id="{{ field }}" name="{{ field }}" autocomplete="off" aria-describedby="{{ field }}-hint"
                value="{{ request.form.get(field, listing.fields.get(field, '')) }}"
                {% if field == "retire_date" %}type="date"{% else %}inputmode="decimal"{% endif %}
                {% if field in errors %}aria-invalid="true"{% endif %}
              >
              {% if field in errors %}
                <p class="error" id="{{ field }}-hint">{{ errors[field] }}</p>
              {% elif field in listing.corrected_fields %}
                <p class="muted" id="{{ field }}-hint">
                  Imported: {{ imported_value|day if imported_value and field == "retire_date" else imported_value or "none" }}
                </p>
              {% endif %}
            </div>
          {% endfor %}
        </div>
      </section>
    {% endfor %}
    <p class="muted">Separate several barcodes with commas. Empty a field to remove its value from the catalog.</p>
    <div class="actions">
      <button class="button primary">Save corrections</button>
      {% if listing.corrected_fields %}
        <button class="button" type="button" popovertarget="reset">Remove corrections</button>
      {% endif %}
    </div>
  </form>
  {% call ui.confirmation("reset", "Remove this set's corrections?", url_for(".reset_set", set_num=listing.set.set_num), "Remove") %}
    The set goes back to its imported values.
  {% endcall %}
{% endblock %}
