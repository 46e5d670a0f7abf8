:root {
  color-scheme: light dark;
  --ground: #ffffff;
  --card: #f1f5f2;
  --text: #17201b;
  --quiet: #526058;
  --action: #2c6e49;
  --on-action: #ffffff;
  --pressed: #c9dbd0;
  --outline: #74897d;
  --rule: #d5e0d9;
  --fault: #c42222;
  --caution: #7a5600;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0e1310;
    --card: #19211c;
    --text: #e6ece8;
    --quiet: #a0afa6;
    --action: #80c89e;
    --on-action: #0b2415;
    --pressed: #264a36;
    --outline: #66796e;
    --rule: #2c3831;
    --fault: #ff8a80;
    --caution: #ebc46a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 1200px;
  margin: auto;
  padding: 24px 16px 88px;
}

main.consent {
  max-width: 420px;
  padding-block: 48px 16px;
}

h1 {
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.2;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

ul {
  padding-left: 20px;
}

.eyebrow {
  color: var(--action);
  font-weight: 600;
}

.quiet {
  color: var(--quiet);
}

.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 8px;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

button,
::file-selector-button {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: none;
  color: var(--action);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:is(:hover, :active) {
  background: var(--pressed);
  color: var(--text);
}

button.filled {
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}

button.filled:active {
  opacity: 0.85;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding-top: 8px;
  border-top: 1px solid var(--rule);
}

.check input {
  width: 20px;
  height: 20px;
  accent-color: var(--action);
}
