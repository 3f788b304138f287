<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="theme-color" content="#2563EB">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %}</title>
<style>
{% include "tracking/page.css" %}
</style>
<noscript><meta http-equiv="refresh" content="60"></noscript>
</head>
<body>
<main aria-live="polite">
{% block content %}{% endblock %}
</main>
<script nonce="{{ nonce }}">
async function refreshPage() {
  if (document.hidden) return;
  // A failed request keeps the current content, where a reload would show the browser's error page.
  const response = await fetch(location.href).catch(() => null);
  if (!response || !(response.ok || response.status === 404)) return;
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  const [current, next] = [document, page].map((root) => root.querySelector("main"));
  if (!next || current.isEqualNode(next)) return;
  current.replaceChildren(...next.childNodes);
  document.title = page.title;
  document.documentElement.lang = page.documentElement.lang;
}
setInterval(refreshPage, 30000);
document.addEventListener("visibilitychange", refreshPage);
</script>
</body>
</html>
