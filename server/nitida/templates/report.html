{% extends "email_layout.html" %}
{% block content %}
{% if description %}
<p style="margin:0 0 16px;padding:16px;background:#EDF1F7;border-radius:12px;white-space:pre-wrap;overflow-wrap:anywhere">{{ description }}</p>
{% endif %}
{% for label, value in fields %}
<p style="margin:0 0 12px"><span style="font-size:14px;color:#5C6B7F">{{ label }}</span><br>{{ value }}</p>
{% endfor %}
{% if missing_photo_count %}
<p style="margin:0;color:#92500A">{{ strings.report.missing_photos.format(count=missing_photo_count) }}</p>
{% endif %}
{% endblock %}
{% block footer %}{{ strings.report.footer }}{% endblock %}
