/** Opens the browser's file chooser. Resolves to the file, or to null if the user cancels. */
export function pickFile({ accept, capture }) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    if (capture) {
      input.setAttribute('capture', capture);
    }
    const settlePromise = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    input.addEventListener('change', settlePromise);
    input.addEventListener('cancel', settlePromise);
    // Safari on iOS fires no events at a detached input.
    document.body.append(input);
    input.click();
  });
}
