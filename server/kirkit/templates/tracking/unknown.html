{% extends "tracking/layout.html" %}
{% block title %}{{ texts.unknown_headline }}{% endblock %}
{% block content %}
<header>
  <div class="column">
    <p class="business">{% include "tracking/mark.svg" %} Kirkit</p>
    <h1>{{ texts.unknown_headline }}</h1>
  </div>
</header>
<div class="column">
  <div class="card">
    <svg class="illustration" viewBox="0 0 72 96" aria-hidden="true">
      <rect x="2" y="2" width="68" height="92" rx="6" fill="#EFF6FF" stroke="#2563EB" stroke-width="2" stroke-dasharray="6 5"/>
      <path d="M27 39a9 9 0 1 1 13 8c-3 1.6-4 3-4 7m0 9v.1" fill="none" stroke="#2563EB" stroke-width="4" stroke-linecap="round"/>
    </svg>
    <p class="help centered">{{ texts.unknown_help }}</p>
  </div>
  <p class="note">{{ texts.refresh_note }}</p>
</div>
{% endblock %}
