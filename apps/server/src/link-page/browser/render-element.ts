import { type JSX, render } from 'preact';

/** Leaflet parses a string as HTML, so it receives an element, in which users' text stays text. */
export function renderElement(content: JSX.Element): HTMLElement {
  const element = document.createElement('div');
  render(content, element);
  return element;
}
