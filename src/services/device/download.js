/** Has a browser save some text as a file. */
export function download(name, type, text) {
  const href = URL.createObjectURL(new Blob([text], {type}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
}
