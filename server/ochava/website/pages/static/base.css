/* The tokens are those of the app's src/styles/theme.js. */
:root {
  --primary: #377473;
  --primary-tint: #e9efef;
  --primary-text: #2c5d5c;
  --primary-muted: #9fbcbb;
  --header: #0e1d1d;
  --header-control: #273434;
  --header-secondary-text: #a9a9a9;
  --page: #f6f6f6;
  --card: #fdfdfd;
  --divider: #e8e8e8;
  --input-border: #8a8a8a;
  --text: #1d2327;
  --secondary-text: #666666;
  --attention: #f0913a;
  --attention-tint: #fce9d8;
  --attention-text: #8f4506;
  --error: #a20e0e;
  --error-tint: #f4e2e2;
  --photo-overlay: rgb(14 29 29 / 72%);
  --card-shadow: 0 1px 4px rgb(14 29 29 / 14%);
  --raised-shadow: 0 6px 18px rgb(14 29 29 / 20%);
  --side-margin: 16px;
}

@font-face {
  font-family: Jost;
  font-weight: 500;
  font-display: swap;
  src: url("fonts/Jost_500Medium.ttf");
}

@font-face {
  font-family: Jost;
  font-weight: 700;
  font-display: swap;
  src: url("fonts/Jost_700Bold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--page);
  color: var(--text);
  font:
    500 1rem/1.45 Jost,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2 {
  line-height: 1.2;
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

a[href]:active,
button:active {
  opacity: 0.65;
}

:focus-visible {
  outline: 3px solid var(--attention);
  outline-offset: 2px;
}

.container {
  max-width: 1180px;
  margin-inline: auto;
  padding-inline: var(--side-margin);
}

.card {
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tinted-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}

.caption {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.price {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.25;
}

.section-label {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.badge {
  padding: 4px 9px;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.25;
  white-space: nowrap;
}

.badge.solid {
  background: var(--primary);
  color: var(--card);
}

.badge.attention {
  background: var(--attention-tint);
  color: var(--attention-text);
}

.badge.overlay {
  background: var(--photo-overlay);
  color: var(--card);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 24px;
  border: 1px solid var(--primary);
  border-radius: 999px;
  background: var(--primary);
  color: var(--card);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.92);
}

.button.outline {
  background: var(--card);
  color: var(--primary);
}

.button.inverse {
  border-color: var(--card);
  background: none;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

select {
  padding-right: 32px;
  background: var(--card) url("chevron.svg") no-repeat right 10px center / 16px;
  appearance: none;
  text-overflow: ellipsis;
}

textarea {
  padding-block: 12px;
  resize: vertical;
}

[aria-invalid] {
  border-color: var(--error);
  box-shadow: inset 0 0 0 1px var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  min-height: 0;
  opacity: 0;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 460px;
  margin-inline: auto;
  padding: 64px 24px;
  text-align: center;
}

.empty-state .tinted-icon {
  width: 72px;
  height: 72px;
}

.empty-state .tinted-icon .icon {
  width: 34px;
  height: 34px;
}

.empty-state :is(h1, h2) {
  font-size: 1.375rem;
}

.empty-state p {
  color: var(--secondary-text);
}

.site-header,
.site-footer {
  background: var(--header);
  color: var(--card);
}

.site-header .container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.2;
}

.brand img {
  flex: none;
  max-width: 96px;
  height: 44px;
  border-radius: 8px;
  background: white;
  object-fit: contain;
}

.header-phone {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 11px;
  border-radius: 999px;
  background: var(--header-control);
}

.header-phone span {
  display: none;
}

.site-footer {
  margin-top: 40px;
  padding-block: 24px;
}

.site-footer .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 32px;
}

.site-footer span {
  display: block;
  color: var(--header-secondary-text);
  font-size: 0.875rem;
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

.site-footer a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}

@media (min-width: 900px) {
  :root {
    --side-margin: 32px;
  }

  .header-phone {
    padding-inline: 16px 20px;
  }

  .header-phone span {
    display: inline;
  }
}
