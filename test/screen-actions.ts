import { act, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, value: string) {
  await userEvent.paste(await screen.findByLabelText(label), value);
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fillField(label, value);
  }
}

export async function selectMenuItem(menuName: string | RegExp, itemName: string | RegExp) {
  await pressButton(menuName);
  await userEvent.press(screen.getByRole('menuitem', { name: itemName }));
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
