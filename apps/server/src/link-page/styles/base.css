/* Only the Latin subset: one letter or symbol of another would load up to 104 kB. Those use the system font. */
@font-face {
  font-family: 'Inter Variable';
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

html {
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  color: var(--text);
  background: var(--background);
  font:
    400 0.9375rem/1.35 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
ul,
figure {
  margin: 0;
  padding: 0;
}

ul {
  list-style: none;
}

h1 {
  font-size: clamp(1.5rem, 7.7vw, 1.875rem);
  line-height: 1.2;
  letter-spacing: -0.023em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.012em;
}

h3 {
  font-size: 0.8125rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
}

.secondary {
  color: var(--textSecondary);
}

.no-wrap {
  white-space: nowrap;
}

.prose {
  font-size: 1rem;
  line-height: 1.5;
  white-space: pre-line;
}

.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
