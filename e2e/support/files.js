import { readFile } from 'node:fs/promises';

/** Answers the picker that `action` opens with `file`, a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, action, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    action(),
  ]);
  await chooser.setFiles(file);
}

/** The `name`, `path` and parsed `json` of the file that `action` downloads. */
export async function downloadJson(page, action) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  const path = await download.path();
  return {
    name: download.suggestedFilename(),
    path,
    json: JSON.parse(await readFile(path, 'utf8')),
  };
}
