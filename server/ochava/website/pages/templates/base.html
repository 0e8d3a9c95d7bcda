{% from "icons.html" import icon %}
<!doctype html>
<html lang="es{% if agency %}-{{ agency.country }}{% endif %}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0e1d1d">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="{{ agency and agency.logo_url or '/static/icon.svg' }}">
  {% for name in ["base", self.stylesheet()] if name %}
  <link rel="stylesheet" href="/static/{{ name }}.css?v={{ server_version }}">
  {% endfor %}
  {% block head %}{% endblock %}
</head>
<body class="{% block stylesheet %}{% endblock %}">
  {% if agency %}
  <header class="site-header">
    <div class="container">
      <a class="brand"{% if catalog_path %} href="{{ catalog_path }}"{% endif %}>
        {% if agency.logo_url %}<img src="{{ agency.logo_url }}" alt="">{% endif %}
        <span>{{ agency.name }}</span>
      </a>
      {% if agency.phone %}
      <a class="header-phone" href="{{ build_call_url(agency.phone) }}" aria-label="Llamar al {{ agency.phone }}">
        {{ icon("phone") }}<span>{{ agency.phone }}</span>
      </a>
      {% endif %}
    </div>
  </header>
  {% endif %}
  <main>{% block content %}{% endblock %}</main>
  {% if agency %}
  <footer class="site-footer">
    <div class="container">
      <p>
        <strong>{{ agency.name }}</strong>
        {% if agency.licence_number %}<span>Matrícula {{ agency.licence_number }}</span>{% endif %}
      </p>
      <nav aria-label="Contacto">
        {% set whatsapp_url = build_whatsapp_url(agency, "Hola, quisiera hacer una consulta.") %}
        {% if whatsapp_url %}
        <a href="{{ whatsapp_url }}" target="_blank" rel="noopener">{{ icon("chat") }}WhatsApp</a>
        {% endif %}
        {% if agency.phone %}
        <a href="{{ build_call_url(agency.phone) }}">{{ icon("phone") }}{{ agency.phone }}</a>
        {% endif %}
        {% if agency.email %}
        <a href="mailto:{{ agency.email | urlencode }}">{{ icon("mail") }}{{ agency.email }}</a>
        {% endif %}
      </nav>
    </div>
  </footer>
  {% endif %}
</body>
</html>
