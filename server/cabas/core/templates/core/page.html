{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#006de2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b3e7a" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Cabas</title>
    {# Styles are inline and fonts swap in, so that a page shows after one request. #}
    <style>
      @font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url("{% static 'core/inter-latin-400-normal.woff2' %}"); }
      @font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url("{% static 'core/inter-latin-700-normal.woff2' %}"); }
    </style>
    <style>{% include "core/page.css" %}{% block styles %}{% endblock %}</style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="hero">
      <div class="column">
        <div class="brand-row">
          <span class="brand">
            <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
              <path d="M4.5 9h15l-1.3 10.2a2 2 0 0 1-2 1.8H7.8a2 2 0 0 1-2-1.8zM8.5 12V7a3.5 3.5 0 0 1 7 0v5" />
            </svg>
            Cabas
          </span>
          {% block actions %}{% endblock %}
        </div>
        <h1>{% block heading %}{% endblock %}</h1>
        <p class="subheading">{% block subheading %}{% endblock %}</p>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
  </body>
</html>
