:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --text: #1e293b;
  --text-muted: #586779;
  --border: #e2e8f0;
  --primary: #0f766e;
  --on-primary: #ffffff;
  --banner: #0f766e;
  --on-banner: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --text: #f8fafc;
    --text-muted: #a8b5c7;
    --border: #334155;
    --primary: #2dd4bf;
    --on-primary: #0f172a;
    --banner: #134e48;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 34rem;
  margin: 0 auto;
  padding: 10vh 16px 32px;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
}

.brand {
  margin-bottom: 16px;
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.banner {
  position: relative;
  overflow: hidden;
  padding: 24px 20px;
  background: var(--banner);
  color: var(--on-banner);
}

.banner h1 {
  margin-top: 12px;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.court-lines {
  position: absolute;
  top: -10px;
  right: -70px;
  width: 300px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  opacity: 0.14;
  transform: rotate(-24deg);
  pointer-events: none;
}

.tag {
  display: inline-block;
  padding: 4px 8px;
  border-radius: 6px;
  background: rgb(0 0 0 / 22%);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.content {
  display: grid;
  gap: 16px;
  padding: 20px;
}

.details > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  font-size: 0.9375rem;
}

.details > div + div {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.details dt {
  flex: none;
  color: var(--text-muted);
}

.details dd {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
}

.prose {
  display: grid;
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}

.prose h2 {
  font-size: 1.0625rem;
}

.prose ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}

.prose strong {
  font-weight: 600;
}

.button {
  display: grid;
  place-items: center;
  min-height: 46px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-decoration: none;
  outline-offset: 2px;
}

.button:active {
  transform: scale(0.97);
}

.caption {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 500;
  text-align: center;
}
