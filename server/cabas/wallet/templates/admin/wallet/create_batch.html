{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content %}
  {% if waiting_count %}
    <p>
      Waiting: <strong>{{ waiting_count }} withdrawal{{ waiting_count|pluralize }}</strong>,
      for <strong>{{ waiting_total }}</strong>.
      A batch takes the oldest, up to {{ max_batch_size }}, and they never enter another one.
    </p>
    <form method="post">
      {% csrf_token %}
      <input type="submit" class="default" value="Create the batch" style="float: none">
    </form>
  {% else %}
    <p>No withdrawal is waiting for a batch.</p>
  {% endif %}
  <p><a href="{% url opts|admin_urlname:'changelist' %}">Back to the batches</a></p>
{% endblock %}
