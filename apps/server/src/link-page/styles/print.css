@page {
  margin: 14mm;
}

@media print {
  body {
    display: block;
    background: none;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }

  .button,
  .toolbar,
  .chip,
  .text-link,
  .preview-notice,
  .map .leaflet-top,
  .pswp,
  .intro .narrow-only {
    display: none;
  }

  .site-header {
    padding-inline: 0;
  }

  .split {
    display: block;
    padding: 0;
  }

  .map-panel {
    width: fit-content;
    height: auto;
    margin: 16px auto;
  }

  /* The page's script sets these properties. The fallbacks size the static map. */
  .map,
  .map.leaflet-container {
    width: var(--screen-width, 680px);
    height: var(--screen-height, 420px);
    zoom: var(--print-scale, 1);
  }

  .issue-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 10px;
  }

  .issue-card h2 {
    font-size: 0.875rem;
  }

  .map-panel,
  .issue-card,
  .photo-item,
  .comparison,
  .row {
    break-inside: avoid;
  }

  h3,
  .section-heading {
    break-after: avoid;
  }
}
