* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: #F9FAFB; color: #111827; overflow-wrap: anywhere;
  font: 1rem/1.4 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
.column { max-width: 30rem; margin: 0 auto; padding: 0 20px; }
header { padding: 28px 0 50px; background: #2563EB; color: #FFF; }
header.cancelled { background: #111827; }
.business { display: flex; align-items: center; gap: 12px; margin-bottom: 20px; font-weight: 700; }
.logo { flex: none; height: 36px; min-width: 36px; max-width: 120px; border-radius: 10px; background: #FFF; }
img.logo { padding: 3px; object-fit: contain; }
.greeting { margin-bottom: 4px; color: #EFF6FF; }
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.01em; text-wrap: balance; }
.card { margin-top: -30px; padding: 20px; border-radius: 16px; background: #FFF; box-shadow: 0 2px 10px #11182714; }
ol { list-style: none; }
li { position: relative; padding: 0 0 18px 36px; }
li:last-child { padding-bottom: 0; }
li:not(:last-child)::before {
  content: ""; position: absolute; top: 24px; bottom: 2px; left: 9px; width: 2px; background: #E5E7EB;
}
li.done:not(:last-child)::before { background: #2563EB; }
li svg {
  position: absolute; top: 1px; left: 0; width: 20px; height: 20px; border-radius: 50%; background: #2563EB;
  fill: none; stroke: #FFF; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}
li.current svg { box-shadow: inset 0 0 0 2px #2563EB, inset 0 0 0 4px #FFF; }
li.upcoming svg { background: #FFF; box-shadow: inset 0 0 0 2px #D1D5DB; }
li.cancelled svg { background: #B91C1C; }
li strong { display: block; font-weight: 600; }
li.upcoming strong { color: #6B7280; }
li.cancelled strong { color: #B91C1C; }
li span { display: block; color: #6B7280; font-size: 0.875rem; }
.help { margin-top: 16px; color: #4B5563; }
.illustration { display: block; height: 96px; margin: 8px auto 0; }
.centered { text-align: center; }
.note { margin: 20px 0; color: #6B7280; font-size: 0.875rem; text-align: center; }
