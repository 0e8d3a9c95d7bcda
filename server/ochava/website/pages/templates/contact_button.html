{% from "icons.html" import icon %}
{% set whatsapp_url = build_whatsapp_url(agency, "Hola, estoy buscando una propiedad.") %}
{% if whatsapp_url %}
<a class="button outline" href="{{ whatsapp_url }}" target="_blank" rel="noopener">{{ icon("chat") }}Escribir por WhatsApp</a>
{% elif agency.email %}
<a class="button outline" href="mailto:{{ agency.email | urlencode }}">{{ icon("mail") }}Enviar un correo</a>
{% endif %}
