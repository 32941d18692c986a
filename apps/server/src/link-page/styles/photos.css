.photo {
  position: relative;
  display: block;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--fill);
}

.photo img {
  display: block;
  width: 100%;
  height: auto;
  object-fit: cover;
}

.markup {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.photo-tile {
  border-radius: 10px;
}

.photo-tile img {
  aspect-ratio: 1;
}

.photo-card {
  border-radius: 0;
}

.photo-card img {
  aspect-ratio: 16 / 9;
}

.photo-half img,
.photo-full img {
  max-height: 64vh;
  object-fit: contain;
}

.photo-item a {
  display: block;
  border-radius: 10px;
  cursor: zoom-in;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(140px, 30%), 1fr));
  gap: 6px;
}

.photo-grid:empty,
.issue-grid:empty {
  display: none;
}

.photo-grid + h3 {
  margin-top: 8px;
}

.comparison {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: end;
  gap: 8px;
}

.comparison figcaption {
  padding: 6px 4px;
  font-size: 0.875rem;
}

.pswp {
  --pswp-bg: var(--background);
  color: var(--text);
}

.pswp .markup {
  z-index: 1;
}

.pswp__caption {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 2px;
  min-height: 108px;
  max-height: 32vh;
  padding: 12px max(16px, 50% - 24rem);
  overflow-y: auto;
  background: var(--overlay-label);
  text-align: center;
  outline-offset: -2px;
}

.pswp__caption .caption-text {
  font-size: 1rem;
  font-weight: 600;
}

.pswp__caption .issue-link {
  padding: 12px;
  color: var(--accent);
  font-weight: 600;
}
