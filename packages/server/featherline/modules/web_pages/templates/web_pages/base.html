<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Featherline</title>
    {% block head %}{% endblock %}
    <style nonce="{{ style_nonce }}">
      {% include "web_pages/base.css" %}
    </style>
  </head>
  <body>
    <header class="brand">Featherline</header>
    <main class="card">
      <div class="banner">
        <svg class="court-lines" viewBox="0 0 268 122" aria-hidden="true">
          <path d="M1 1h266v120H1zM1 10h266M1 112h266M16 1v120M252 1v120M94 1v120M174 1v120M1 61h93M174 61h93" />
          <path d="M134 1v120" stroke-dasharray="4 4" />
        </svg>
        <p class="tag">{% block tag %}{% endblock %}</p>
        <h1>{{ self.title() }}</h1>
      </div>
      <div class="content">{% block content %}{% endblock %}</div>
    </main>
  </body>
</html>
