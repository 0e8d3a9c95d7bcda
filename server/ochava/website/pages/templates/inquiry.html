{% from "icons.html" import icon %}
{% set type_verb = wording.choose_variant("Escribí", "Escribe") %}
{% set error_messages = {
  "required": type_verb ~ " tu nombre.",
  "contact_required": type_verb ~ " un teléfono o un correo para que podamos responderte.",
  "invalid_email": "El correo no es válido.",
  "too_long": "El texto es demasiado largo.",
} %}
{% macro field(name, label, invalid_message="Este dato no es válido.") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% set attributes = {"id": name, "name": name} %}
  {% set error_attributes = {"aria-invalid": "true", "aria-describedby": name ~ "-error"} if name in form.errors else {} %}
  {{ caller(dict(attributes, **error_attributes) | xmlattr, form.values.get(name, "")) }}
  {% if name in form.errors %}
  <p id="{{ name }}-error" class="field-error" role="alert">{{ error_messages.get(form.errors[name], invalid_message) }}</p>
  {% endif %}
</div>
{% endmacro %}
<aside id="consulta" class="inquiry card">
  {% if form.is_sent %}
  <div class="empty-state" role="status">
    <span class="tinted-icon">{{ icon("check") }}</span>
    <h2>Recibimos tu consulta</h2>
    <p>{{ agency.name }} se va a comunicar {{ wording.choose_variant("con vos", "contigo") }}.</p>
  </div>
  {% else %}
  <h2>{{ wording.choose_variant("Consultá", "Consulta") }} por esta propiedad</h2>
  <form method="post" action="{{ page_path }}#consulta">
    {% if "form" in form.errors %}
    <p class="notice" role="alert">Recibimos demasiadas consultas seguidas. {{ wording.choose_variant("Probá", "Prueba") }} de nuevo más tarde.</p>
    {% endif %}
    {% call(attributes, value) field("name", "Nombre y apellido") %}
    <input{{ attributes }} value="{{ value }}" autocomplete="name" maxlength="200" required>
    {% endcall %}
    {% call(attributes, value) field("phone", "Teléfono", type_verb ~ " el teléfono en números, con el código de área.") %}
    <input{{ attributes }} value="{{ value }}" type="tel" autocomplete="tel" maxlength="40">
    {% endcall %}
    {% call(attributes, value) field("email", "Correo") %}
    <input{{ attributes }} value="{{ value }}" type="email" autocomplete="email" maxlength="254">
    {% endcall %}
    {% call(attributes, value) field("message", "Mensaje") %}
    <textarea{{ attributes }} rows="3" maxlength="{{ max_message_length }}">{{ value if form.values else "Hola, me interesa esta propiedad. ¿Podemos coordinar una visita?" }}</textarea>
    {% endcall %}
    {# People never see this field, and spam robots fill it in. #}
    <input class="honeypot" name="subject" tabindex="-1" autocomplete="off">
    <button class="button">Enviar consulta</button>
  </form>
  {% endif %}
  {% if whatsapp_url %}
  <a class="button outline" href="{{ whatsapp_url }}" target="_blank" rel="noopener">{{ icon("chat") }}Escribir por WhatsApp</a>
  {% endif %}
  {% if not form.is_sent %}<p class="caption">Tus datos los recibe {{ agency.name }} para responderte.</p>{% endif %}
</aside>
