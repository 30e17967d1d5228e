{% extends "admin/base_site.html" %}

{% block content %}
  <p>Check these against the bank’s report. A result is final, and the deliverer is notified.</p>
  <table>
    <thead>
      <tr><th>Reference</th><th>Holder</th><th>IBAN</th><th>Amount</th></tr>
    </thead>
    <tbody>
      {% for withdrawal, amount in rows %}
        <tr>
          <td>{{ withdrawal.reference }}</td>
          <td>{{ withdrawal.holder_name }}</td>
          <td>{{ withdrawal.masked_iban }}</td>
          <td>{{ amount }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="action" value="{{ request.POST.action }}">
    <input type="hidden" name="select_across" value="{{ request.POST.select_across|default:0 }}">
    {% for selected_id in selected_ids %}
      <input type="hidden" name="_selected_action" value="{{ selected_id }}">
    {% endfor %}
    <input type="hidden" name="confirmed_ids" value="{{ confirmed_ids }}">
    <p><input type="submit" class="default" value="Confirm" style="float: none"></p>
    <p><a href="{{ request.get_full_path }}">Cancel</a></p>
  </form>
{% endblock %}
