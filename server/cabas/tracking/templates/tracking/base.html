{% extends "core/page.html" %}
{% load i18n %}

{% block styles %}{% include "tracking/tracking.css" %}{% endblock %}

{% block actions %}
  {% get_current_language as language %}
  {% if language == "fr" %}
    <a href="?lang=en" lang="en">English</a>
  {% else %}
    <a href="?lang=fr" lang="fr">Français</a>
  {% endif %}
{% endblock %}
