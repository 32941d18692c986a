import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByRole>;

const CONTROL_ROLE_PATTERN = /^(button|tab|radio|checkbox|switch|link)$/;

let tapCount = 0;

/** Waits for the topmost enabled control whose label or text is `name`. */
export function findControl(name: string | RegExp): Promise<Element> {
  return findLast(
    () => screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name, disabled: false }),
    `enabled control ${String(name)}`,
  );
}

/** Waits for `text` on the focused screen. Its error lists the visible text instead of the element tree. */
export function findText(text: string | RegExp): Promise<Element> {
  return findLast(() => screen.queryAllByText(text), `text ${String(text)}`);
}

export async function pressControl(name: string | RegExp): Promise<void> {
  const control = await findControl(name);
  tapCount += 1;
  await act(() => Promise.resolve(fireEvent.press(control)));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await findLast(
    () => screen.queryAllByLabelText(label).filter((element) => String(element.type) === 'TextInput'),
    `field ${label}`,
  );
  await act(() => Promise.resolve(fireEvent.changeText(field, text)));
}

/** Returns how many times `runSteps` calls `pressControl`. */
export async function countTaps(runSteps: () => Promise<void>): Promise<number> {
  const initialCount = tapCount;
  await runSteps();
  return tapCount - initialCount;
}

function findLast(queryElements: () => Element[], description: string): Promise<Element> {
  return waitFor(
    () => {
      const element = queryElements().at(-1);
      if (!element) throw new Error(`no ${description}`);
      return element;
    },
    { onTimeout: () => new Error(`no ${description} appeared. Visible text: ${listVisibleText().join(' | ')}`) },
  );
}

function listVisibleText(): string[] {
  return screen
    .queryAllByText(/./)
    .map((element) => element.children.filter((child: unknown) => typeof child === 'string').join(''));
}
