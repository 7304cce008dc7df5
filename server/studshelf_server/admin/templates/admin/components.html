{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('admin.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{% macro logo() -%}
  <img class="logo" src="{{ url_for('admin.static', filename='logo.png') }}" alt="">
{%- endmacro %}

{% macro wordmark() -%}
  <span class="wordmark">Stud<span>shelf</span></span>
{%- endmacro %}

{% macro notice(tone, icon_name) -%}
  <div class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon(icon_name) }}
    <div>{{ caller() }}</div>
  </div>
{%- endmacro %}

{% macro empty_state(icon_name, title) -%}
  <div class="card empty">
    <span class="tile accent">{{ icon(icon_name) }}</span>
    <h3>{{ title }}</h3>
    <p class="muted">{{ caller() }}</p>
  </div>
{%- endmacro %}

{% macro confirmation(id, title, action, label) -%}
  <div class="card dialog" id="{{ id }}" popover role="dialog" aria-label="{{ title }}">
    <h3>{{ title }}</h3>
    <p class="muted">{{ caller() }}</p>
    <form class="actions" method="post" action="{{ action }}">
      {{ csrf_field() }}
      <button class="button" type="button" popovertarget="{{ id }}" popovertargetaction="hide">Cancel</button>
      <button class="button primary">{{ label }}</button>
    </form>
  </div>
{%- endmacro %}

{% macro count(value, noun) -%}
  {{ value|number }} {{ noun }}{{ "" if value == 1 else "s" }}
{%- endmacro %}
