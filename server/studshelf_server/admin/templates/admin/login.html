{% extends "admin/base.html" %}
{% import "admin/components.html" as ui %}
{% block title %}Log in{% endblock %}

{% block body %}
  <main class="centered">
    {{ ui.logo() }}
    <div>
      <h1>{{ ui.wordmark() }}</h1>
      <p class="muted">Catalog administration</p>
    </div>
    <form class="card stack" method="post" action="{{ url_for('admin.login.log_in') }}">
      {{ ui.csrf_field() }}
      {% if error %}{% call ui.notice("danger", "alert") %}{{ error }}{% endcall %}{% endif %}
      <div class="field">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" value="{{ request.form.get('email', '') }}" autocomplete="username" required {{ "" if error else "autofocus" }}>
      </div>
      <div class="field">
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required {{ "autofocus" if error else "" }}>
      </div>
      <button class="button primary">Log in</button>
    </form>
    <p class="muted">Accounts are created on the server with <code>flask operator create</code>.</p>
  </main>
{% endblock %}
