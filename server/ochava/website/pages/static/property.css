.stage {
  padding-bottom: 1px;
  background: var(--header);
  color: var(--card);
}

.stage:not(:has(.gallery)) {
  padding-bottom: 40px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  margin-block: -12px 4px;
  color: var(--header-secondary-text);
}

.back-link:hover {
  color: var(--card);
}

.gallery {
  display: flex;
  margin: 0 calc(-1 * var(--side-margin)) -1px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.gallery a {
  position: relative;
  flex: 0 0 100%;
  max-height: 460px;
  aspect-ratio: 4 / 3;
  scroll-snap-align: start;
  cursor: zoom-in;
}

.gallery img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.gallery .badge {
  position: absolute;
  right: 16px;
  bottom: 40px;
}

.viewer {
  position: fixed;
  inset: 0;
  z-index: 2;
  display: none;
  background: var(--header);
}

.viewer:target {
  display: block;
}

.viewer img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.viewer .badge {
  position: absolute;
  top: 26px;
  left: 16px;
}

.round-button {
  position: absolute;
  top: calc(50% - 24px);
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--photo-overlay);
}

.round-button.close {
  top: 16px;
}

.round-button.previous {
  left: 16px;
}

.round-button:is(.next, .close) {
  right: 16px;
}

.columns {
  position: relative;
  display: grid;
  align-items: start;
  gap: 24px;
  margin-top: -28px;
}

.columns .section-label {
  margin-block: 24px 8px;
}

.summary,
.description,
.location,
.inquiry {
  padding: 16px;
}

.summary-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
}

.summary .price {
  font-size: 1.625rem;
}

.price small {
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 500;
}

.summary h1 {
  margin-block: 4px;
  font-size: 1.125rem;
  font-weight: 500;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  row-gap: 12px;
  margin-top: 16px;
  overflow: hidden;
}

.figures li {
  flex: auto;
  /* Clips the divider of the first figure on each line. */
  margin-left: -1px;
  padding-inline: 12px;
  border-left: 1px solid var(--divider);
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}

.figures strong {
  display: block;
  color: var(--text);
  font-size: 1.25rem;
  line-height: 1.2;
}

.description {
  white-space: pre-line;
}

.location {
  display: flex;
  align-items: center;
  gap: 12px;
}

.location .caption {
  display: block;
}

.location > .icon {
  margin-left: auto;
  color: var(--secondary-text);
}

.inquiry,
.inquiry form {
  display: grid;
  gap: 12px;
}

.inquiry {
  scroll-margin-top: 16px;
}

.inquiry h2 {
  font-size: 1.25rem;
}

.inquiry .empty-state {
  padding: 16px 0;
}

.inquiry > .caption {
  text-align: center;
}

.notice {
  padding: 12px;
  border-radius: 8px;
  background: var(--error-tint);
  color: var(--error);
}

.honeypot {
  display: none;
}

.action-bar {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  background: var(--header);
}

.action-bar .button {
  flex: 1;
  padding-inline: 8px;
}

/* The bar would cover the form while the keyboard is open. */
main:has(.inquiry:focus-within) .action-bar {
  display: none;
}

body:has(.action-bar) .site-footer {
  padding-bottom: 88px;
}

/* Five figures wrap as three and two, instead of leaving one alone. */
@media (max-width: 599px) {
  .figures:has(li:nth-child(5)) li {
    flex-basis: 30%;
  }
}

@media (min-width: 900px) {
  .stage,
  .stage:not(:has(.gallery)) {
    padding-bottom: 32px;
  }

  .gallery {
    display: grid;
    grid-template: 1fr 1fr / repeat(4, 1fr);
    gap: 8px;
    height: 440px;
    margin: 0;
    border-radius: 16px;
    overflow: hidden;
  }

  .gallery a {
    aspect-ratio: auto;
  }

  .gallery a:first-child {
    grid-area: span 2 / span 2;
  }

  .gallery.count-1 a {
    grid-area: span 2 / span 4;
  }

  .gallery.count-1 {
    background: var(--header-control);
  }

  .gallery.count-1 img {
    object-fit: contain;
  }

  .gallery.count-2 a {
    grid-area: span 2 / span 2;
  }

  .gallery.count-3 a + a,
  .gallery.count-4 a:nth-child(2) {
    grid-column: span 2;
  }

  .gallery a:nth-child(n + 6),
  .gallery a:not(:first-child) .badge,
  .action-bar {
    display: none;
  }

  .gallery .badge {
    bottom: 16px;
  }

  .columns {
    grid-template-columns: 1fr 380px;
    gap: 32px;
    margin-top: 32px;
  }

  .summary,
  .description,
  .inquiry {
    padding: 24px;
  }

  .summary .price {
    font-size: 2.25rem;
  }

  .summary h1,
  .figures strong {
    font-size: 1.5rem;
  }

  .summary .caption,
  .figures li {
    font-size: 1rem;
  }

  .figures {
    margin-top: 24px;
  }

  body:has(.action-bar) .site-footer {
    padding-bottom: 24px;
  }
}
