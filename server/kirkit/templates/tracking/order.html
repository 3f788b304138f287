{% extends "tracking/layout.html" %}
{% set order_title = texts.order_number.format(number=order.order_number) %}
{% block title %}{{ order_title }} · {{ order.business_name }}{% endblock %}
{% block content %}
<header class="{{ order.stage }}">
  <div class="column">
    <p class="business">
      {% if order.logo_url %}
      <img class="logo" src="{{ order.logo_url }}" alt="">
      {% else %}
      {% include "tracking/mark.svg" %}
      {% endif %}
      {{ order.business_name }}
    </p>
    <p class="greeting">
      {% if order.customer_first_name %}{{ texts.greeting.format(name=order.customer_first_name) }} · {% endif %}{{ order_title }}
    </p>
    <h1>{{ texts.headlines[module][order.stage] }}</h1>
  </div>
</header>
<div class="column">
  <div class="card">
    <ol>
      {% for step in steps %}
      <li class="{{ step.state }}"{% if step.state == "current" %} aria-current="step"{% endif %}>
        <svg viewBox="0 0 20 20" aria-hidden="true">
          {% if step.state == "done" %}
          <path d="m6 10.4 2.8 2.8L14 7.2"/>
          {% elif step.state == "cancelled" %}
          <path d="m6.8 6.8 6.4 6.4m0-6.4-6.4 6.4"/>
          {% endif %}
        </svg>
        <strong>{{ step.name }}</strong>
        <span>{{ step.date_text }}</span>
      </li>
      {% endfor %}
    </ol>
    {% if order.stage == "cancelled" %}
    <p class="help">{{ texts.cancelled_help }}</p>
    {% endif %}
  </div>
  {% if order.stage not in ("delivered", "cancelled") %}
  <p class="note">{{ texts.refresh_note }}</p>
  {% endif %}
</div>
{% endblock %}
