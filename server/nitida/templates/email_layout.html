<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;background:#F4F6FA">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F4F6FA">
    <tr>
      <td align="center" style="padding:32px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width:480px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#16202F;text-align:left">
          <tr><td style="padding:0 4px 16px;font-size:22px;font-weight:700;color:#2463EB">Nitida</td></tr>
          <tr>
            <td style="padding:24px;background:#FFFFFF;border:1px solid #E1E7EF;border-radius:16px">
              <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{ subject }}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr><td style="padding:16px 4px 0;font-size:14px;color:#5C6B7F">{% block footer %}{% endblock %}</td></tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
