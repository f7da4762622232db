const bytesOf = (base64) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));

const browserFile = ({ name, mimeType, base64, text }) =>
  new File([base64 ? bytesOf(base64) : text], name, { type: mimeType });

async function download(file) {
  const href = URL.createObjectURL(browserFile(file));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
  return true;
}

/** A browser with no share sheet downloads the file. */
async function share(file) {
  const shared = { files: [browserFile(file)] };
  if (!navigator.canShare?.(shared)) return download(file);
  return navigator.share(shared).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

export const files = { download, share };
