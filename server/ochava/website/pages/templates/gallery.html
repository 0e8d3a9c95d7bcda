{% from "icons.html" import icon %}
{% set photo_count = listing.photos | length %}
<div class="gallery count-{{ [photo_count, 5] | min }}">
  {% for photo in listing.photos %}
  <a href="#foto-{{ loop.index }}">
    <img src="{{ photo.thumbnail_url }}" srcset="{{ photo.thumbnail_url }} 720w, {{ photo.url }} 2048w" sizes="{{ '(min-width: 900px) 1100px, 240px' if loop.first else '240px' }}" alt="Foto {{ loop.index }} de {{ photo_count }}"{% if not loop.first %} loading="lazy"{% endif %}>
    {% if photo_count > 1 %}<span class="badge overlay">{{ loop.index }} / {{ photo_count }}</span>{% endif %}
  </a>
  {% endfor %}
</div>
{# The :target selector shows one of these at a time. #}
{% for photo in listing.photos %}
<div id="foto-{{ loop.index }}" class="viewer">
  <img src="{{ photo.url }}" alt="Foto {{ loop.index }} de {{ photo_count }}" loading="lazy">
  <a class="round-button close" href="#fotos" aria-label="Cerrar">{{ icon("close") }}</a>
  {% if not loop.first %}<a class="round-button previous" href="#foto-{{ loop.index - 1 }}" aria-label="Foto anterior">{{ icon("previous") }}</a>{% endif %}
  {% if not loop.last %}<a class="round-button next" href="#foto-{{ loop.index + 1 }}" aria-label="Foto siguiente">{{ icon("next") }}</a>{% endif %}
  <span class="badge overlay">{{ loop.index }} / {{ photo_count }}</span>
</div>
{% endfor %}
