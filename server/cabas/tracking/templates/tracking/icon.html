<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "check" %}<path d="m5 12.5 4.5 4.5L19 7.5" />
  {% elif name == "clock" %}<circle cx="12" cy="12" r="9" /><path d="M12 7v5l3.5 2" />
  {% elif name == "alert" %}<circle cx="12" cy="12" r="9" /><path d="M12 7.5v5m0 4v.01" />
  {% elif name == "message" %}<path d="M6 4h12a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H8l-5 4V7a3 3 0 0 1 3-3zm2 6.5h.01m4 0h.01m4 0h.01" />
  {% elif name == "star" %}<path d="m12 2.8 2.85 5.8 6.4.9-4.65 4.5 1.1 6.4-5.7-3-5.7 3 1.1-6.4-4.65-4.5 6.4-.9z" />
  {% endif %}
</svg>
