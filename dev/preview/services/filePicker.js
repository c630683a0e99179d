function buildPickedFile(file) {
  return {
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    byteCount: file.size,
    formValue: file,
    readText: () => file.text(),
  };
}

/** @type {import('../../../src/context/ServicesContext').FilePicker} */
export const filePicker = {
  pickFile: ({ mimeTypes }) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.onchange = () => resolve(buildPickedFile(input.files[0]));
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
