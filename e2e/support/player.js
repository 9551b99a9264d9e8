import { openApp } from './site';

const namesOf = controls =>
  controls.evaluateAll(elements =>
    elements.map(
      element => (element.ariaLabel ?? element.textContent).split(',')[0],
    ),
  );

/** What a player does to a page, by role and name. A string matches a whole name. */
export function playerOf(page, url) {
  const control = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true });
  const tap = (name, role) => control(name, role).click();
  const rows = control(/wear \d+ of 10$/);
  return {
    launch: data => openApp(page, url, data),
    control,
    tap,
    openTab: name => tap(name, 'tab'),
    pick: name => tap(name, 'radio'),
    field: name => control(name, 'textbox'),
    async fill(texts) {
      for (const [name, text] of Object.entries(texts))
        await control(name, 'textbox').fill(text);
    },
    rows,
    rowNames: () => namesOf(rows),
    /** The section titles and the discs under them. */
    outline: () => namesOf(rows.or(page.getByRole('heading', { level: 2 }))),
    text: words =>
      page.getByText(words, { exact: true }).filter({ visible: true }),
    /** Makes every storage write fail, or work again. */
    breakStorage: (isBroken = true) =>
      page.evaluate(broken => {
        window.workingPut ??= IDBObjectStore.prototype.put;
        IDBObjectStore.prototype.put = broken
          ? () => {
              throw new DOMException('The disk is full', 'QuotaExceededError');
            }
          : window.workingPut;
      }, isBroken),
  };
}
