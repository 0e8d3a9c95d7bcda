{# Tables and inline styles, because mail clients drop style sheets and flex layouts. #}
{% macro render_lines(value) %}{% for line in value.splitlines() %}{{ line }}<br>{% endfor %}{% endmacro %}
<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ listing.location }}</title>
</head>
<body style="margin:0;padding:16px;background:#F6F6F6;color:#1D2327;font:15px/1.5 Helvetica,Arial,sans-serif">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:600px;table-layout:fixed;word-wrap:break-word">
  {% if text %}
  <tr><td style="padding:0 0 16px">{{ render_lines(text) }}</td></tr>
  {% endif %}
  <tr><td style="padding:16px 24px;background:#0E1D1D;color:#FDFDFD;font-size:18px;font-weight:bold">{{ agency_name }}</td></tr>
  {% if content_ids %}
  <tr><td><img src="cid:{{ content_ids[0] }}" alt="Foto principal" width="600" style="display:block;width:100%"></td></tr>
  {% endif %}
  <tr><td style="padding:24px;background:#FDFDFD">
    <div style="color:#666666">{{ listing.heading }} · Ref. {{ listing.reference_number }}</div>
    <h1 style="margin:0;font-size:22px">{{ listing.location }}</h1>
    <div style="color:#2C5D5C;font-size:28px;font-weight:bold">{{ listing.price }}</div>
    {% if listing.building_fee %}
    <div style="color:#666666">{{ listing.building_fee }}</div>
    {% endif %}
    {% if listing.facts %}
    <table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;margin-top:16px;background:#E9EFEF;color:#2C5D5C"><tr>
      {% for fact in listing.facts %}
      <td align="center" valign="top" style="padding:12px 2px;font-size:12px"><div style="font-size:20px;font-weight:bold">{{ fact.value }}</div>{{ fact.label }}</td>
      {% endfor %}
    </tr></table>
    {% endif %}
    {% if listing.description %}
    <p style="margin:16px 0 0">{{ render_lines(listing.description) }}</p>
    {% endif %}
    {% if content_ids[1:] %}
    <table role="presentation" cellpadding="0" cellspacing="4" style="width:100%;margin-top:12px;table-layout:fixed">
      {% for row in content_ids[1:] | batch(2) %}
      <tr>
        {% for content_id in row %}
        <td valign="top"><img src="cid:{{ content_id }}" alt="Foto de la propiedad" width="270" style="display:block;width:100%"></td>
        {% endfor %}
      </tr>
      {% endfor %}
    </table>
    {% endif %}
  </td></tr>
  <tr><td style="padding:16px 24px;background:#E9EFEF;color:#2C5D5C">
    <strong>{{ sender_name }}</strong> · {{ sender_email }}<br>{{ agency_name }}<br>{{ agency_contact }}
  </td></tr>
</table>
</body>
</html>
