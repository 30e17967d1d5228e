:root {
  --primary: #006de2;
  --primary-text: #0062cc;
  --primary-tint: #eff6ff;
  --header-start: #006de2;
  --header-end: #0056b3;
  --background: #f8fafc;
  --card: #ffffff;
  --inset: #f1f5f9;
  --text: #1e293b;
  --text-secondary: #5b697e;
  --divider: #e2e8f0;
  --input-border: #8596ae;
  --success: #0a7854;
  --success-tint: #ecfdf5;
  --warning: #c2410c;
  --warning-tint: #fff7ed;
  --star: #d97706;
  --error: #d11212;
  --error-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-text: #66b2ff;
    --primary-tint: #14283f;
    --header-start: #0b3e7a;
    --header-end: #08305f;
    --background: #121212;
    --card: #242424;
    --inset: #1e1e1e;
    --text: #ffffff;
    --text-secondary: #a8b0bc;
    --divider: #38383a;
    --success: #5ee0ae;
    --success-tint: #0f2e24;
    --warning: #fdba74;
    --warning-tint: #3b2a12;
    --star: #fbbf24;
    --error: #fca5a5;
    --error-tint: #3f1717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.column {
  max-width: 30rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.hero {
  padding-block: 8px 52px;
  border-radius: 0 0 25px 25px;
  background: linear-gradient(135deg, var(--header-start), var(--header-end));
  color: #ffffff;
}

.hero a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: inherit;
  font-size: 0.875rem;
  outline-color: currentcolor;
}

.brand-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  margin-bottom: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 1.125rem;
  font-weight: 700;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
}

.subheading {
  margin-top: 6px;
}

main.column {
  display: grid;
  gap: 12px;
  margin-top: -32px;
  padding-bottom: 24px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(0 0 0 / 8%);
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.field textarea {
  width: 100%;
  min-height: 56px;
  padding: 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
  resize: vertical;
}

.errorlist {
  padding: 0;
  color: var(--error);
  font-size: 0.875rem;
  list-style: none;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 50px;
  padding-inline: 20px;
  border: 0;
  border-radius: 25px;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
