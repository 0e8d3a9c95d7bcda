.hero {
  margin-bottom: -28px;
  padding-block: 8px 48px;
  background: var(--header);
  color: var(--card);
}

.hero .container {
  display: grid;
  gap: 16px;
}

.hero h1 {
  font-size: 1.75rem;
}

.segments {
  display: flex;
  border-radius: 999px;
  background: var(--header-control);
}

.segments a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 999px;
  font-weight: 700;
}

.segments [aria-current] {
  background: var(--primary);
}

.filter-toggle {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  padding-inline: 16px;
  border-radius: 16px;
  font-weight: 700;
  cursor: pointer;
}

.filter-toggle .icon:last-child {
  margin-left: auto;
  rotate: 90deg;
}

:checked + .filter-toggle .icon:last-child {
  rotate: -90deg;
}

:focus-visible + .filter-toggle {
  outline: 3px solid var(--attention);
}

.filter-fields {
  display: none;
  grid-template-columns: 1fr 1fr;
  align-items: end;
  gap: 12px;
  padding: 0 16px 16px;
}

:checked ~ .filter-fields {
  display: grid;
}

.filter-fields > :not(:nth-child(2), :nth-child(3)) {
  grid-column: 1 / -1;
}

.amount {
  display: flex;
}

.amount select {
  flex: none;
  width: auto;
  border-right: 0;
  border-radius: 8px 0 0 8px;
  background-color: var(--page);
  font-weight: 700;
}

.amount input {
  border-radius: 0 8px 8px 0;
}

.results-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  margin-top: 12px;
}

.text-link {
  padding-block: 11px;
  color: var(--primary);
  font-weight: 700;
}

.listings {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 16px;
}

.listing {
  display: block;
  height: 100%;
  overflow: hidden;
  transition: box-shadow 0.15s;
}

.listing:hover {
  box-shadow: var(--raised-shadow);
}

.listing-photo {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 3 / 2;
  background: var(--primary-tint);
  color: var(--primary-muted);
}

.listing-photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.listing-photo .icon {
  width: 56px;
  height: 56px;
  stroke-width: 1.1;
}

.listing-photo .badge {
  position: absolute;
  top: 12px;
  left: 12px;
}

.listing-text {
  padding: 12px 16px 16px;
}

.listing h3 {
  font-size: 1.0625rem;
  font-weight: 500;
}

.paging {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 32px;
}

@media (min-width: 900px) {
  .hero {
    margin-bottom: -56px;
    padding-block: 32px 88px;
  }

  .hero .container {
    grid-template-columns: 1fr 330px;
    align-items: center;
  }

  .hero h1 {
    font-size: 2.5rem;
  }

  #filter-toggle,
  .filter-toggle {
    display: none;
  }

  .filter-fields {
    display: grid;
    grid-template-columns: 1.1fr 1.1fr 0.8fr 1.4fr auto;
    gap: 16px;
    padding: 20px 24px 24px;
  }

  .filter-fields > :not(.field-error):nth-child(n) {
    grid-column: auto;
  }

  .filter-fields .field-error {
    order: 1;
    text-align: right;
  }

  .listings {
    gap: 24px;
  }
}
