/** Returns the text of each table row in `markup`, with one space between its cells. */
export function listTableRows(markup: string): string[] {
  return [...markup.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    row.replace(/<.*?>/gs, ' ').replace(/\s+/g, ' ').trim(),
  );
}
