:root {
  --page-margin: 16px;
  --header-height: 64px;
}

.preview-notice {
  padding: 10px var(--page-margin);
  color: var(--warning);
  background: var(--warningSurface);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: pretty;
}

.site-header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: var(--header-height);
  padding: 8px var(--page-margin);
}

/* Logos are drawn for paper, so they keep a white background in the dark scheme. */
.logo {
  flex: none;
  max-width: min(140px, 22vw);
  height: 36px;
  padding: 3px;
  border-radius: var(--radius-tag);
  background: white;
  object-fit: contain;
}

.initials {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 9px;
  color: var(--background);
  background: var(--text);
  font-size: 12px;
  font-weight: 700;
}

.workspace-name {
  min-width: 0;
  margin-right: auto;
  overflow: hidden;
  font-size: 1rem;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.site-footer {
  margin-top: auto;
  padding: 24px var(--page-margin) 32px;
  font-size: 0.8125rem;
  line-height: 1.5;
  text-align: center;
}

.wide-only {
  display: none;
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 12px var(--page-margin) 0;
}

.intro,
.content {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.content {
  scroll-margin-top: 12px;
}

.subtitle {
  margin-top: 2px;
}

.detail-title {
  font-size: 1.5rem;
}

.map-panel {
  height: clamp(260px, 76vw, 400px);
  border-radius: var(--radius-card);
}

.centered {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 28rem);
  place-content: center;
  padding: 16px 16px 8vh;
}

@media screen and (min-width: 960px) {
  :root {
    --page-margin: 32px;
    scroll-padding-top: calc(var(--header-height) + 12px);
  }

  .wide-only {
    display: block;
    flex: none;
  }

  .narrow-only {
    display: none;
  }

  .site-header {
    position: sticky;
    z-index: 3;
    top: 0;
    gap: 12px;
    border-bottom: 1px solid var(--border);
    background: var(--surface);
    font-size: 0.875rem;
  }

  .site-header .button {
    min-height: 44px;
    border-radius: var(--radius-field);
    font-size: 0.9375rem;
  }

  .split {
    flex: 1;
    grid-template: auto 1fr / min(53%, 1100px) minmax(0, 1fr);
    gap: 16px 0;
    padding: 0;
  }

  .intro {
    gap: 16px;
    padding: 28px var(--page-margin) 0;
  }

  /* The list is already in view here, so a link to it leaves the page at its top. */
  .content {
    gap: 16px;
    padding: 0 var(--page-margin) 40px;
    scroll-margin-top: 100vh;
  }

  .detail-title {
    font-size: 1.875rem;
  }

  .split .map-panel {
    position: sticky;
    top: var(--header-height);
    grid-area: 1 / 2 / 3;
    height: calc(100dvh - var(--header-height));
    border-radius: 0;
  }
}
