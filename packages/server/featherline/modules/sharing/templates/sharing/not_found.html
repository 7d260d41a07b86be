{% extends "web_pages/base.html" %}

{% block title %}We can’t find that page{% endblock %}
{% block tag %}Not found{% endblock %}

{% block content %}
<p>It may have been removed or not be published yet, or the link may be wrong.</p>
<a class="button" href="{{ app_url }}">Open Featherline</a>
{% endblock %}
