{% extends "base.html" %}
{% from "icons.html" import icon %}
{% set heading = "Propiedades en " ~ (wording.format_operation(query.operation) if query.operation else "venta y " ~ wording.terms.rent) %}
{% block title %}{{ heading }} · {{ agency.name }}{% endblock %}
{% block stylesheet %}catalog{% endblock %}
{% block head %}
  <meta name="description" content="{{ heading }} de {{ agency.name }}.">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ agency.name }}">
  <meta property="og:description" content="{{ heading }}">
  <meta property="og:url" content="{{ origin }}{{ catalog_path }}">
  {% if agency.logo_url %}<meta property="og:image" content="{{ origin }}{{ agency.logo_url }}">{% endif %}
{% endblock %}
{% block content %}
<section class="hero">
  <div class="container">
    <h1>{{ heading }}</h1>
    <nav class="segments" aria-label="Operación">
      {% for operation in [none] + operations %}
      {# A sale price means nothing for a rent, so switching drops it. #}
      <a href="{{ filters.build_url(operation=operation, maxPrice=none, currency=none) }}"{% if operation == query.operation %} aria-current="page"{% endif %}>{{ wording.format_operation(operation) | capitalize if operation else "Todas" }}</a>
      {% endfor %}
    </nav>
  </div>
</section>
<div class="container">
  {% include "catalog_filters.html" %}
  {% if page.items %}
  <div class="results-heading">
    <h2 class="section-label">
      {% if page.total_count is none %}Más propiedades
      {% else %}{{ page.total_count }}{{ "+" if is_count_capped }} {{ "propiedad" if page.total_count == 1 else "propiedades" }}
      {% endif %}
    </h2>
    {% if filters.active_count %}<a class="text-link" href="{{ catalog_path }}">Quitar filtros</a>{% endif %}
  </div>
  <ul class="listings">
    {% for listing in page.items %}
    {% set text = wording.describe_listing(listing) %}
    <li>
      <a class="listing card" href="{{ catalog_path }}/{{ listing.reference_number }}">
        <div class="listing-photo">
          {% if listing.cover_thumbnail_url %}
          <img src="{{ listing.cover_thumbnail_url }}" alt=""{% if loop.index > 3 %} loading="lazy"{% endif %}>
          {% else %}{{ icon("home") }}{% endif %}
          <span class="badge {{ 'solid' if listing.operation == 'sale' else 'attention' }}">{{ text.heading }}</span>
        </div>
        <div class="listing-text">
          <p class="price">{{ text.price }}</p>
          <h3>{{ text.location }}</h3>
          <p class="caption">{{ [wording.format_size(listing), "Ref. " ~ listing.reference_number] | select | join(" · ") }}</p>
        </div>
      </a>
    </li>
    {% endfor %}
  </ul>
  {% elif filters.values or query.cursor %}
  <section class="empty-state">
    <span class="tinted-icon">{{ icon("search") }}</span>
    <h2>No encontramos propiedades con esos filtros</h2>
    <p>{{ wording.choose_variant("Probá", "Prueba") }} con una búsqueda más amplia.</p>
    <a class="button" href="{{ catalog_path }}">Ver todas</a>
    {% include "contact_button.html" %}
  </section>
  {% else %}
  <section class="empty-state">
    <span class="tinted-icon">{{ icon("home") }}</span>
    <h2>Todavía no hay propiedades publicadas</h2>
    {% if agency.phone or agency.email %}
    <p>{{ wording.choose_variant("Contanos qué buscás", "Cuéntanos qué buscas") }} y te avisamos.</p>
    {% endif %}
    {% include "contact_button.html" %}
  </section>
  {% endif %}
  {% if page.next_cursor or query.cursor %}
  <nav class="paging" aria-label="Páginas">
    {% if query.cursor %}<a class="button outline" href="{{ filters.build_url() }}">Volver al inicio</a>{% endif %}
    {% if page.next_cursor %}<a class="button" rel="next" href="{{ filters.build_url(cursor=page.next_cursor) }}">Ver más</a>{% endif %}
  </nav>
  {% endif %}
</div>
{% endblock %}
