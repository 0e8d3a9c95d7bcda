{% extends "base.html" %}
{% from "icons.html" import icon %}
{% set text = wording.describe_listing(listing) %}
{% set summary = [text.price, wording.format_size(listing)] | select | join(" · ") %}
{% set whatsapp_url = build_whatsapp_url(agency, "Hola, me interesa %s (ref. %s): %s" | format(text.location, listing.reference_number, origin ~ page_path)) %}
{% block title %}{{ text.heading }} · {{ text.location }} · {{ agency.name }}{% endblock %}
{% block stylesheet %}property{% endblock %}
{% block head %}
  {% if not is_indexable %}<meta name="robots" content="noindex">{% endif %}
  <meta name="description" content="{{ summary }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ agency.name }}">
  <meta property="og:locale" content="es_{{ agency.country }}">
  <meta property="og:title" content="{{ text.heading }} · {{ text.location }}">
  <meta property="og:description" content="{{ summary }}">
  <meta property="og:url" content="{{ origin }}{{ page_path }}">
  {# WhatsApp skips a preview image of several hundred kilobytes, so this is the thumbnail. #}
  {% if listing.cover_thumbnail_url %}
  <meta property="og:image" content="{{ origin }}{{ listing.cover_thumbnail_url }}">
  <meta property="og:image:type" content="image/jpeg">
  <meta name="twitter:card" content="summary_large_image">
  {% endif %}
{% endblock %}
{% block content %}
<section class="stage">
  <div class="container">
    {% if catalog_path %}<a class="back-link" href="{{ catalog_path }}">{{ icon("back") }}Todas las propiedades</a>{% endif %}
    {% if listing.photos %}{% include "gallery.html" %}{% endif %}
  </div>
</section>
<div class="container columns">
  <article>
    <section class="summary card">
      <div class="summary-heading">
        <p class="price">{{ text.price }}{% if listing.operation == "rent" %} <small>por mes</small>{% endif %}</p>
        {% if listing.status == "reserved" %}<span class="badge attention">Reservada</span>
        {% else %}<span class="badge solid">Disponible</span>{% endif %}
      </div>
      <h1>{{ text.location }}</h1>
      <p class="caption">
        {{ text.heading }} · Ref.&nbsp;{{ listing.reference_number }}
        {% if text.building_fee %}<br>{{ text.building_fee }}{% endif %}
      </p>
      {% if text.facts %}
      <ul class="figures">
        {% for fact in text.facts %}<li><strong>{{ fact.value }}</strong> {{ fact.label }}</li>{% endfor %}
      </ul>
      {% endif %}
    </section>
    {% if listing.description %}
    <h2 class="section-label">Descripción</h2>
    <p class="description card">{{ listing.description }}</p>
    {% endif %}
    {% if listing.location_precision in ("exact", "street") %}
    <h2 class="section-label">Ubicación</h2>
    <a class="location card" href="https://www.google.com/maps/search/?api=1&amp;query={{ listing.lat }}%2C{{ listing.lng }}" target="_blank" rel="noopener">
      <span class="tinted-icon">{{ icon("pin") }}</span>
      <span>{{ text.location }}<span class="caption">Abrir en el mapa</span></span>
      {{ icon("next") }}
    </a>
    {% endif %}
  </article>
  {% include "inquiry.html" %}
</div>
{% if not form.is_sent and not form.errors %}
<nav class="action-bar" aria-label="Consultar">
  <a class="button {{ 'inverse' if whatsapp_url }}" href="#consulta">Consultar</a>
  {% if whatsapp_url %}<a class="button" href="{{ whatsapp_url }}" target="_blank" rel="noopener">{{ icon("chat") }}WhatsApp</a>{% endif %}
</nav>
{% endif %}
{% endblock %}
