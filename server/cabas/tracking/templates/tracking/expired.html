{% extends "tracking/base.html" %}
{% load i18n %}

{% block title %}{% translate "This link is no longer active" %}{% endblock %}
{% block heading %}{% translate "This link is no longer active" %}{% endblock %}

{% block content %}
  <section class="card centered">
    <span class="tile large">{% include "tracking/icon.html" with name="clock" %}</span>
    <h2>{% translate "Expecting a delivery?" %}</h2>
    <p class="secondary">{% translate "Open the link in the latest text message from your store. A link works until 7 days after the delivery." %}</p>
  </section>
{% endblock %}
