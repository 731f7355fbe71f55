const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' } as const;

/** A name that any file system takes, and whose extension tells the truth about the content. */
export function documentFileName(document: {
  name: string;
  type: keyof typeof EXTENSIONS;
}): string {
  const stem = document.name.replace(/\.(pdf|jpe?g|png)$/i, '').replace(/[\\/:*?"<>|]/g, '-');
  return `${stem}.${EXTENSIONS[document.type]}`;
}
