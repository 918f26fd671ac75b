{% extends "email_layout.html" %}
{% block content %}
<p style="margin:0">{{ strings.code.intro }}</p>
<p style="margin:16px 0;padding:16px;background:#E4ECFE;border-radius:12px;color:#1D4FD7;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">{{ code }}</p>
<p style="margin:0">{{ strings.code.expiry.format(minutes=minutes) }}</p>
{% endblock %}
{% block footer %}{{ strings.code.footer }}{% endblock %}
