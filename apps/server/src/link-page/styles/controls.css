.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 20px;
  border: 0;
  border-radius: var(--radius-button);
  color: var(--onAccent);
  background: var(--accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

.button-secondary {
  color: var(--text);
  background: var(--fill);
}

.chip {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  padding: 0 12px 0 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-pill);
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.chip::-webkit-details-marker {
  display: none;
}

.chip .icon {
  width: 16px;
  height: 16px;
}

.chip bdi {
  max-width: 10rem;
  overflow: hidden;
  text-overflow: ellipsis;
}

.chip-selected {
  border-color: var(--text);
  color: var(--background);
  background: var(--text);
}

.text-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 44px;
  color: var(--accent);
  font-weight: 600;
}

.back-link {
  align-self: flex-start;
  max-width: 100%;
  margin: -12px 0 -12px -4px;
}

.back-link bdi {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.toolbar {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px;
}

.tabs {
  display: flex;
  flex: 1 1 100%;
  min-width: 0;
  border-radius: var(--radius-button);
  background: var(--fill);
}

.tabs a {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 6px;
  border: 3px solid transparent;
  border-radius: inherit;
  color: var(--textSecondary);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: pre;
}

.tabs a[aria-current] {
  color: var(--text);
  background: var(--surface) padding-box;
}

@media (max-width: 374px) {
  .tabs:has(a:nth-child(3)) a:not([aria-current]) .tab-count {
    display: none;
  }
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.filters:empty {
  display: none;
}

.menu {
  position: absolute;
  z-index: 2;
  inset-inline: 0;
  max-height: 20rem;
  margin-top: 6px;
  padding: 6px;
  overflow-y: auto;
  box-shadow: 0 12px 32px rgb(0 0 0 / 18%);
}

.menu a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
  padding: 6px 12px;
  border-radius: 10px;
}

.menu a[aria-current='true'] {
  color: var(--accent);
  background: var(--accentSurface);
  font-weight: 600;
}

.filter-result {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-block: -12px;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 8px;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.pagination span {
  grid-column: 2;
}

.pagination [rel='prev'] {
  justify-self: start;
  padding: 0 16px 0 10px;
}

.pagination [rel='next'] {
  justify-self: end;
  padding: 0 10px 0 16px;
}

.password-form {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  margin-top: 8px;
  text-align: start;
}

.password-form label {
  font-weight: 600;
}

.password-form input {
  width: 100%;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid var(--fieldBorder);
  border-radius: var(--radius-field);
  color: inherit;
  background: var(--surface);
  font: inherit;
  /* iOS zooms the page when a field with smaller text gets the focus. */
  font-size: 1rem;
  outline-offset: -1px;
}

.password-form input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

:is(.button, .chip, .text-link, .tabs a, .menu a, .totals a, .issue-card, .photo-item a):active {
  opacity: 0.75;
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.94);
  }

  :is(.chip, .totals a, .issue-card):hover {
    border-color: var(--fieldBorder);
  }

  .tabs a:hover {
    color: var(--text);
  }

  .menu a[aria-current='false']:hover {
    background: var(--fill);
  }

  .text-link:hover {
    text-decoration: underline;
  }
}

@media (min-width: 640px) {
  .tabs {
    flex: 1 1 auto;
  }

  .tabs a {
    padding-inline: 12px;
  }

  .filters {
    position: relative;
  }

  .menu {
    min-width: 15rem;
  }

  .filter:only-of-type .menu {
    inset-inline-start: auto;
  }
}
