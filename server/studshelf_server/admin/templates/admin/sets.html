{% extends "admin/page.html" %}
{% block title %}Sets{% endblock %}

{% block content %}
  <div>
    <h1>Sets</h1>
    <p class="muted">Correct a barcode, a price or a retirement date. Imports never overwrite a correction.</p>
  </div>
  <form class="search" role="search">
    <input name="q" type="search" value="{{ query }}" maxlength="120" aria-label="Set number, name or barcode" placeholder="Set number, name or barcode">
    <button class="button primary">{{ ui.icon("search") }}Search</button>
  </form>

  {% if listings %}
    <section>
      <h2>{{ ui.count(listings|length, "result") if query else "Recently corrected" }}</h2>
      <ul class="card list">
        {% for listing in listings %}
          <li>
            <a class="row" href="{{ url_for('.show_set', set_num=listing.set.set_num) }}">
              <span class="tile accent">{{ ui.icon("brick") }}</span>
              <div>
                <div class="title">
                  <h3>{{ listing.set.name }}</h3>
                  {% if listing.corrected_fields %}<span class="badge warning">Corrected</span>{% endif %}
                </div>
                <p class="muted">{% include "admin/set_summary.html" %}</p>
              </div>
              {{ ui.icon("chevron") }}
            </a>
          </li>
        {% endfor %}
      </ul>
    </section>
    {% if listings|length == max_result_count %}
      <p class="muted">These are the first {{ max_result_count }} sets. Add a word or a number to narrow the search.</p>
    {% endif %}
  {% elif query %}
    {% call ui.empty_state("search", "No set matches “" ~ query ~ "”") %}Check the spelling, or try the number on the box.{% endcall %}
  {% else %}
    {% call ui.empty_state("brick", "No corrections yet") %}Search for a set to correct it. Corrected sets are listed here.{% endcall %}
  {% endif %}
{% endblock %}
