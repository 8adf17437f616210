/* Lists, differences and photos. */
.card.list {
  padding: 0;
  overflow: hidden;
}

.list > li + li,
.list > details,
.list > details > ul {
  border-top: 1px solid var(--border);
}

.list > details > summary {
  justify-content: center;
  outline-offset: -3px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px 16px;
  color: var(--text);
  outline-offset: -3px;
}

a.row:is(:hover, :active),
.row[aria-current] {
  background: var(--surface-raised);
}

.row > .icon {
  color: var(--text-secondary);
}

.row-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.row-text {
  display: grid;
  gap: 1px;
}

.row-body > .row-text {
  flex: 1 1 140px;
}

.row-trailing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.difference {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 16px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}

.difference:last-child {
  padding-bottom: 0;
}

.difference-values {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}

.difference del {
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
  text-decoration: none;
}

.difference ins {
  color: var(--primary);
  text-decoration: none;
}

.difference > .notice {
  margin-top: 6px;
  flex-basis: 100%;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
  gap: 12px;
}

.photo-grid a {
  display: grid;
  gap: 4px;
  color: var(--text);
  font-size: 0.8125rem;
}

.photo-grid img {
  width: 100%;
  aspect-ratio: 4/3;
  border: 1px solid var(--border);
  border-radius: 12px;
  object-fit: cover;
}

.photo {
  align-self: start;
  max-width: 100%;
  border: 1px solid var(--border);
  border-radius: 20px;
}

.difference-group h3 {
  padding-bottom: 8px;
}

.card.stack > h2 + .difference-group:has(h3) {
  margin-top: -14px;
}

.row-trailing:not(:has(*)) {
  display: none;
}

.job-row {
  align-items: start;
}

.job-row p {
  flex-basis: 100%;
}
