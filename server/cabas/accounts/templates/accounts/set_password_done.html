{% extends "core/page.html" %}
{% load i18n %}

{% block title %}{% translate "Your password is saved" %}{% endblock %}

{% block heading %}{% translate "Your password is saved" %}{% endblock %}

{% block content %}
  <p class="card">{% translate "You can now log in to the Cabas app with your e-mail and this password." %}</p>
{% endblock %}
