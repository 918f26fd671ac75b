{% extends "email_layout.html" %}
{% block content %}
<p style="margin:0 0 16px">{{ strings.assignment.intro.format(name=name) }}</p>
{% for link in links %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="border-top:1px solid #E1E7EF;font:inherit">
  <tr>
    <td style="padding:12px 12px 12px 0">
      <strong>{{ link.property_name }}</strong><br>
      <span style="font-size:14px;color:#5C6B7F">{{ link.city }}</span>
    </td>
    <td align="right" style="padding:12px 0">
      <a href="{{ link.url }}" style="display:inline-block;padding:12px 16px;background:#2463EB;border-radius:12px;color:#FFFFFF;font-weight:600;text-decoration:none;white-space:nowrap">{{ strings.assignment.open }}</a>
    </td>
  </tr>
</table>
{% endfor %}
{% if unlisted_count %}
<p style="margin:12px 0 0">{{ strings.assignment.unlisted.format(count=unlisted_count) }}</p>
{% endif %}
{% endblock %}
{% block footer %}{{ strings.assignment.footer }}{% endblock %}
