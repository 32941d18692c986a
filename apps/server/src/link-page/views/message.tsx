/** @jsxImportSource preact */
import type { LucideIconData } from '@lucide/icons';
import { Icon } from '@site-inspection/design/html/icon';
import type { ComponentChildren, JSX } from 'preact';

interface MessageProps {
  icon: LucideIconData;
  title: string;
  children: ComponentChildren;
}

/** The whole content of a page. */
export function PageMessage({ icon, title, children }: MessageProps): JSX.Element {
  return (
    <main class="centered">
      <div class="card message">
        <span class="message-icon">
          <Icon icon={icon} />
        </span>
        <h1 dir="auto">{title}</h1>
        {children}
      </div>
    </main>
  );
}

/** Replaces a list that has no items. */
export function EmptyState({ icon, title, children }: MessageProps): JSX.Element {
  return (
    <div class="card message">
      <span class="message-icon">
        <Icon icon={icon} />
      </span>
      <h2>{title}</h2>
      {children}
    </div>
  );
}
