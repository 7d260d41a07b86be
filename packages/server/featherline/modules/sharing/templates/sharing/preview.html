{% extends "web_pages/base.html" %}

{% block title %}{{ preview.title }}{% endblock %}
{% block tag %}{{ preview.tag }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:site_name" content="Featherline" />
<meta property="og:type" content="website" />
<meta property="og:title" content="{{ preview.title }}" />
<meta property="og:description" content="{{ preview.description }}" />
<meta property="og:url" content="{{ page_url }}" />
{% endblock %}

{% block content %}
{% if preview.known_details %}
<dl class="details">
  {% for label, value in preview.known_details.items() %}
  <div>
    <dt>{{ label }}</dt>
    <dd>{{ value }}</dd>
  </div>
  {% endfor %}
</dl>
{% endif %}
<a class="button" href="{{ app_url }}">Open in Featherline</a>
<p class="caption">Works on a phone or tablet that has the Featherline app.</p>
{% endblock %}
