{% extends "core/page.html" %}
{% load i18n %}

{% block title %}{% translate "Choose your password" %}{% endblock %}

{% block heading %}
  {% if validlink %}{% translate "Choose your password" %}{% else %}{% translate "This link no longer works" %}{% endif %}
{% endblock %}

{% block subheading %}{% if validlink %}{{ form.user.email }}{% endif %}{% endblock %}

{% block content %}
  {% if validlink %}
    <form method="post" class="card">
      {% csrf_token %}
      {# Tells a password manager which account the password belongs to. #}
      <input type="email" autocomplete="username" value="{{ form.user.email }}" hidden />
      <div class="field">
        <label for="{{ form.new_password1.id_for_label }}">{% translate "New password" %}</label>
        {{ form.new_password1 }}
        <p class="secondary" id="{{ form.new_password1.auto_id }}_helptext">{% translate "At least 8 characters, and not only digits." %}</p>
        {{ form.new_password1.errors }}
      </div>
      <div class="field">
        <label for="{{ form.new_password2.id_for_label }}">{% translate "Repeat the password" %}</label>
        {{ form.new_password2 }}
        {{ form.new_password2.errors }}
      </div>
      <button type="submit" class="button">{% translate "Save my password" %}</button>
    </form>
  {% else %}
    <p class="card">{% translate "A link works once, for 3 days. To get a new one, open the Cabas app and choose “Forgot your password?” on the login screen." %}</p>
  {% endif %}
{% endblock %}
