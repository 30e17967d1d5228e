{% load i18n %}
<section class="card">
  <div>
    {% if arrival_minutes %}
      <p class="secondary">{% translate "Estimated arrival" %}</p>
      <p class="figure">{% blocktranslate %}In about {{ arrival_minutes }} min{% endblocktranslate %}</p>
      <p class="secondary">{% translate "Planned for" %} {{ window_start|time:"H:i" }}–{{ window_end|time:"H:i" }}</p>
    {% else %}
      <p class="secondary">{{ window_start|date:"l j F"|capfirst }}</p>
      <p class="figure">{{ window_start|time:"H:i" }}–{{ window_end|time:"H:i" }}</p>
    {% endif %}
  </div>
  {% if deliverer_name %}
    <div class="row divided">
      <span class="tile avatar" aria-hidden="true">{{ deliverer_name|first|upper }}</span>
      <div>
        <h2>{{ deliverer_name }}</h2>
        <p class="secondary">{% translate "A neighbour who is driving your way" %}</p>
      </div>
    </div>
  {% endif %}
  <p class="row hint">
    {% include "tracking/icon.html" with name="message" %}
    {% translate "Give the 4-digit code from your text message once you have your order." %}
  </p>
</section>
