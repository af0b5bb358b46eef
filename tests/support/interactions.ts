import { fireEvent, screen, type within } from '@testing-library/react-native';

export type Queries = ReturnType<typeof within>;
type Name = string | RegExp;

const PRESSABLE_ROLE = /^(button|link|tab|radio|checkbox|switch|menuitem|combobox|option)$/;

/** Waits for exactly one enabled control with this accessible name or text, and presses it. */
export async function press(name: Name, queries: Queries = screen): Promise<void> {
  fireEvent.press(await queries.findByRole(PRESSABLE_ROLE, { name, disabled: false, busy: false }));
}

export async function pressTab(name: Name, queries: Queries = screen): Promise<void> {
  fireEvent.press(await queries.findByRole('tab', { name }));
}

/** Waits for the text input with this label, and replaces its text. */
export async function fillField(
  label: Name,
  text: string,
  queries: Queries = screen,
): Promise<void> {
  const input = await queries.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
