.totals {
  display: flex;
  gap: 8px;
}

.totals a {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  padding: 10px clamp(6px, 2.4vw - 1px, 14px);
  font-size: 0.75rem;
  white-space: nowrap;
}

.totals strong {
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.018em;
}

.issue-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16.5rem, 100%), 1fr));
  gap: 16px;
}

.issue-card {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.issue-card-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 14px 14px;
}

/* Makes the whole card the link's target. */
.issue-card .issue-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.issue-card .location {
  flex: 1 1 4rem;
  overflow: hidden;
  font-size: 0.8125rem;
  text-align: right;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* In a single column, a card without a photo has no neighbor to align with. */
.cover-placeholder {
  display: none;
  place-items: center;
  aspect-ratio: 16 / 9;
  background: var(--fill);
}

.cover-placeholder .pin {
  width: 52px;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.section + .section {
  margin-top: 8px;
}

.section-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.section-heading h2 {
  font-size: clamp(1.125rem, 5.6vw, 1.375rem);
  font-weight: 700;
  letter-spacing: -0.018em;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 10px 16px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row > .icon {
  color: var(--textSecondary);
}

.row dt {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
}

.row dd {
  flex: 1;
  font-weight: 600;
  text-align: right;
}

.row .issue-link {
  color: var(--accent);
}

.row-label {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: flex-start;
  min-width: 0;
  font-weight: 500;
}

.row-label .issue-link {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  padding-block: 4px;
  font-size: 0.8125rem;
}

.row-value {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 2px;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.row-value .secondary {
  font-size: 0.8125rem;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  padding: 32px clamp(16px, 5vw, 32px);
  text-align: center;
}

.centered .message {
  border-radius: var(--radius-sheet);
}

.message h1 {
  font-size: 1.375rem;
  line-height: 1.27;
}

.message p {
  max-width: 24rem;
  line-height: 1.5;
  text-wrap: pretty;
}

.message .tags {
  justify-content: center;
}

.message .button {
  max-width: 24rem;
  margin-top: 10px;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  margin-bottom: 6px;
  border-radius: 18px;
  color: var(--accent);
  background: var(--accentSurface);
}

.message-icon .icon {
  width: 28px;
  height: 28px;
  stroke-width: 2;
}

.report-summary {
  width: 100%;
  margin-top: 12px;
  padding-top: 18px;
  border-top: 1px solid var(--border);
  font-size: inherit;
  text-align: start;
}

@media (min-width: 576px) {
  .totals a {
    padding-block: 12px;
    font-size: 0.8125rem;
  }

  .cover-placeholder {
    display: grid;
  }
}
