{% load i18n %}
{% if rating %}
  <section class="card centered" role="status">
    <span class="tile large success">{% include "tracking/icon.html" with name="check" %}</span>
    <h2>{% translate "Thank you for your rating" %}</h2>
    <p class="stars" role="img" aria-label="{% blocktranslate with stars=rating.stars %}{{ stars }} out of 5{% endblocktranslate %}">
      {% for value in star_values %}
        <span class="star{% if value <= rating.stars %} filled{% endif %}">{% include "tracking/icon.html" with name="star" %}</span>
      {% endfor %}
    </p>
    {% if rating.comment %}<p class="secondary">{{ rating.comment|linebreaksbr }}</p>{% endif %}
  </section>
{% else %}
  <form class="card" method="post">
    <fieldset class="centered">
      <legend><h2>{% if deliverer_name %}{% blocktranslate %}How did it go with {{ deliverer_name }}?{% endblocktranslate %}{% else %}{% translate "How did it go?" %}{% endif %}</h2></legend>
      <div class="stars">
        {% for stars in star_values %}
          <label class="star">
            <input type="radio" name="stars" value="{{ stars }}" required {% if form.cleaned_data.stars == stars %}checked{% endif %} />
            {% include "tracking/icon.html" with name="star" %}
            <span class="visually-hidden">{% blocktranslate %}{{ stars }} out of 5{% endblocktranslate %}</span>
          </label>
        {% endfor %}
      </div>
      {{ form.stars.errors }}
    </fieldset>
    <div class="field">
      <label for="{{ form.comment.id_for_label }}">{% translate "Comment (optional)" %}</label>
      {{ form.comment }}
      {{ form.comment.errors }}
    </div>
    <button class="button">{% translate "Send my rating" %}</button>
  </form>
{% endif %}
