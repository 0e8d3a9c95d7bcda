{% from "icons.html" import icon %}
{% macro select(name, label, any_label, options) %}
<label class="field">
  <span>{{ label }}</span>
  <select name="{{ name }}">
    <option value="">{{ any_label }}</option>
    {% for value in options %}
    <option value="{{ value }}"{% if filters.values.get(name) == value | string %} selected{% endif %}>{{ caller(value) }}</option>
    {% endfor %}
  </select>
</label>
{% endmacro %}
<form class="filters card" action="{{ catalog_path }}" role="search">
  {% if query.operation %}<input type="hidden" name="operation" value="{{ query.operation }}">{% endif %}
  <input id="filter-toggle" class="visually-hidden" type="checkbox"{% if is_price_invalid %} checked{% endif %}>
  <label class="filter-toggle" for="filter-toggle">
    {{ icon("filter") }}<span>Filtros</span>
    {% if filters.active_count %}<span class="badge solid">{{ filters.active_count }}</span>{% endif %}
    {{ icon("next") }}
  </label>
  <div class="filter-fields">
    {% call(value) select("type", "Tipo", "Todos", property_types) %}{{ "Otro" if value == "other" else wording.format_property_type(value) }}{% endcall %}
    {% call(value) select("zone", wording.terms.zone | capitalize, wording.choose_variant("Todos", "Todas"), zones) %}{{ value }}{% endcall %}
    {% call(value) select("minBedrooms", "Dormitorios", "Todos", range(1, 5)) %}{{ value }} o más{% endcall %}
    <div class="field">
      <label for="max-price">Precio hasta</label>
      <div class="amount">
        <select name="currency" aria-label="Moneda">
          {% for currency in currencies %}
          <option value="{{ currency }}"{% if currency == selected_currency %} selected{% endif %}>{{ wording.format_currency(currency) }}</option>
          {% endfor %}
        </select>
        <input id="max-price" name="maxPrice" inputmode="numeric" maxlength="30" placeholder="Sin límite" value="{{ filters.values.get('maxPrice', '') }}"{% if is_price_invalid %} aria-invalid="true" aria-describedby="price-error"{% endif %}>
      </div>
    </div>
    {% if is_price_invalid %}
    <p id="price-error" class="field-error" role="alert">{{ wording.choose_variant("Escribí", "Escribe") }} el precio en números, por ejemplo 150.000.</p>
    {% endif %}
    <button class="button">{{ icon("search") }}Buscar</button>
  </div>
</form>
