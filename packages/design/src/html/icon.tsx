/** @jsxImportSource preact */
import type { LucideIconData } from '@lucide/icons';
import { createElement, type JSX } from 'preact';

/** A decorative SVG with class `icon`, in the current text color. The page's stylesheet sets its size. */
export function Icon({ icon }: { icon: LucideIconData }): JSX.Element {
  return (
    <svg
      class="icon"
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      stroke-width="2.25"
      stroke-linecap="round"
      stroke-linejoin="round"
      aria-hidden="true"
    >
      {icon.node.map(([tagName, attributes]) => createElement(tagName, attributes))}
    </svg>
  );
}
