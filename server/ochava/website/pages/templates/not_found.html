{% extends "base.html" %}
{% from "icons.html" import icon %}
{% block title %}Página no disponible{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
<section class="empty-state">
  <span class="tinted-icon">{{ icon("home") }}</span>
  {% if agency %}
  <h1>Esta publicación ya no está disponible</h1>
  {% if is_inquiry_sent %}
  <p role="status">Recibimos tu consulta y vamos a contactarte con otras opciones.</p>
  {% else %}
  <p>{{ wording.choose_variant("Consultanos", "Consúltanos") }} por otras propiedades parecidas.</p>
  {% endif %}
  {% if catalog_path %}<a class="button" href="{{ catalog_path }}">Ver otras propiedades</a>{% endif %}
  {% include "contact_button.html" %}
  {% else %}
  <h1>Esta página no está disponible</h1>
  <p>Puede que el enlace esté incompleto o que la inmobiliaria lo haya dado de baja.</p>
  {% endif %}
</section>
{% endblock %}
