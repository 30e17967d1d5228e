<ol class="card steps">
  {% for step in steps %}
    <li class="step {{ step.state }}" {% if step.state == "current" %}aria-current="step"{% endif %}>
      <span class="marker">{% if step.state == "done" %}{% include "tracking/icon.html" with name="check" %}{% endif %}</span>
      <span class="label">{{ step.label }}</span>
      {% if step.completed_at %}
        <time class="secondary" datetime="{{ step.completed_at|date:'c' }}">{{ step.completed_at|date:"D H:i" }}</time>
      {% endif %}
    </li>
  {% endfor %}
</ol>
