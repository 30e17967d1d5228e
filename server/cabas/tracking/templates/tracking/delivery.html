{% extends "tracking/base.html" %}
{% load i18n %}

{% block title %}{{ heading }}{% endblock %}
{% block heading %}{{ heading }}{% endblock %}
{% block subheading %}{{ store_name }}{% endblock %}

{% block content %}
  {% if status == "delivered" %}
    {% include "tracking/rating.html" %}
    {% include "tracking/steps.html" %}
  {% elif steps %}
    {% include "tracking/arrival.html" %}
    {% include "tracking/steps.html" %}
    <a class="button" href="">{% translate "Refresh" %}</a>
  {% else %}
    <section class="card centered">
      <span class="tile large warning">{% include "tracking/icon.html" with name="alert" %}</span>
      <h2>
        {% if status == "failed" %}{% translate "Your order is going back to the store" %}
        {% elif status == "expired" %}{% translate "No deliverer could collect it in time" %}
        {% else %}{% translate "Nobody will come for this delivery" %}
        {% endif %}
      </h2>
      <p class="secondary">{% blocktranslate %}Contact {{ store_name }} to arrange another time. You will then get a new text message.{% endblocktranslate %}</p>
    </section>
  {% endif %}
{% endblock %}
