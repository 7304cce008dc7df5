{% extends "admin/page.html" %}
{% import "admin/components.html" as ui %}
{% block title %}Files{% endblock %}

{% macro upload_form(kind, icon_name, title) %}
  <form class="card stack" method="post" enctype="multipart/form-data" action="{{ url_for('.upload_file', kind=kind) }}">
    {{ ui.csrf_field() }}
    <div class="actions"><span class="tile accent">{{ ui.icon(icon_name) }}</span><h2>{{ title }}</h2></div>
    <p class="muted grow">{{ caller() }}</p>
    <div class="field">
      <label for="{{ kind }}">CSV file, up to 50 MB</label>
      <input id="{{ kind }}" name="file" type="file" accept=".csv,.tsv,.txt" required {% if kind in errors %}aria-invalid="true"{% endif %}>
      {% if kind in errors %}<p class="error" role="alert">{{ errors[kind] }}</p>{% endif %}
    </div>
    <button class="button primary">{{ ui.icon("upload") }}Upload {{ title|lower }}</button>
  </form>
{% endmacro %}

{% block content %}
  <div>
    <h1>Files</h1>
    <p class="muted">A file updates only the sets and values that it has. The next build publishes them.</p>
  </div>
  <div class="columns equal">
    {% call upload_form("set_details", "tag", "Set details") %}
      Needs <code>Number</code> and any of <code>EAN</code>, <code>UPC</code>, <code>RRP (USD)</code> or another currency,
      <code>Value new (USD)</code>, <code>Value used (USD)</code> and <code>Exit date</code>. A Brickset export works as it is.
    {% endcall %}
    {% call upload_form("minifig_codes", "barcode", "Box codes") %}
      Needs <code>code</code> and <code>set_num</code>. The code is the first field of the Data Matrix on a minifigure box.
    {% endcall %}
  </div>

  <section>
    <h2>Recent imports</h2>
    {% if imports %}
      <ul class="card list">
        {% for report in imports %}
          <li>
            <a class="row" href="{{ url_for('.show_report', import_id=report.id) }}">
              <span class="tile info">{{ ui.icon("upload" if report.uploaded_by else "refresh") }}</span>
              <div>
                <div class="title">
                  <h3>{{ report.file_name }}</h3>
                  {% if report.problem_count %}<span class="badge warning">{{ ui.count(report.problem_count, "problem") }}</span>{% endif %}
                </div>
                <p class="muted">{% include "admin/report_summary.html" %}</p>
              </div>
              {{ ui.icon("chevron") }}
            </a>
          </li>
        {% endfor %}
      </ul>
    {% else %}
      {% call ui.empty_state("upload", "No imports yet") %}Upload set details to give the catalog barcodes, prices and retirement dates.{% endcall %}
    {% endif %}
  </section>
{% endblock %}
