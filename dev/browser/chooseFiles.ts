/** Opens the browser's file chooser. Resolves to none if the user backs out. */
export const chooseFiles = (options: { accept?: string; multiple?: boolean }) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, options, { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
