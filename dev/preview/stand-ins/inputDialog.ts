/** Shows one browser input in a dialog. Resolves to the input, or to null when dismissed. */
export function showInputDialog(
  properties: Partial<Record<'type' | 'value' | 'min' | 'max' | 'accept', string>>,
): Promise<HTMLInputElement | null> {
  const dialog = document.createElement('dialog');
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  const input = Object.assign(document.createElement('input'), { required: true }, properties);
  const button = Object.assign(document.createElement('button'), { value: 'OK', innerText: 'OK' });

  dialog.style.padding = '24px';
  form.append(input, button);
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === button.value ? input : null);
    };
  });
}
