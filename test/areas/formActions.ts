import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../userActions';

export async function openArea(rowText: string): Promise<void> {
  await openTab('Configure');
  await pressButton(new RegExp(`^${rowText}`));
}

/** `confirmationText` is what a destructive change asks the user to type. */
export async function applyPreview(confirmationText?: string): Promise<void> {
  if (confirmationText) await fillField(/^To confirm/, confirmationText);
  await pressButton('Apply');
  await screen.findByText('Applied and verified');
}

export async function applyForm(confirmationText?: string): Promise<void> {
  await pressButton('Preview change');
  await applyPreview(confirmationText);
}
