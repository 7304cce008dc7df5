<section class="hero">
  <div>
    <p class="muted">Current version · since {{ manifest.updated_at|time }}</p>
    <h2><code>{{ manifest.version }}</code></h2>
    <dl class="figures">
      <div><dt>Sets</dt><dd>{{ current_bundle.set_count|number }}</dd></div>
      <div><dt>Minifigures</dt><dd>{{ current_bundle.minifig_count|number }}</dd></div>
      <div><dt>Download</dt><dd>{{ current_bundle.byte_count|filesizeformat }}</dd></div>
    </dl>
  </div>
  {{ ui.logo() }}
</section>

<section>
  <h2>Coverage</h2>
  <div class="columns narrow">
    {% for label, icon_name, tone, covered_count in [
      ("Barcode", "barcode", "info", current_bundle.barcode_set_count),
      ("Retail price", "tag", "success", current_bundle.price_set_count),
      ("Retirement date", "clock", "accent", current_bundle.retire_date_set_count),
    ] %}
      <div class="card coverage {{ tone }}">
        <span class="tile">{{ ui.icon(icon_name) }}</span>
        <h3>{{ label }}</h3>
        <strong>{{ covered_count * 100 // current_bundle.set_count }}%</strong>
        <progress value="{{ covered_count }}" max="{{ current_bundle.set_count }}" aria-label="{{ label }}"></progress>
        <p class="muted">{{ covered_count|number }} of {{ ui.count(current_bundle.set_count, "set") }}</p>
      </div>
    {% endfor %}
  </div>
</section>
