import unescape from 'lodash/unescape';

/** Returns the text that a reader sees in `html`, with single spaces between elements. */
export function getVisibleText(html: string): string {
  const text = html.replace(/<head>.*<\/head>/s, '').replace(/<[^>]*>/g, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

/** Returns the visible text of the report section whose heading is `title`. */
export function getSectionText(html: string, title: string): string {
  const section = html
    .match(/<section.*?<\/section>/gs)
    ?.find(part => part.includes(`<h2>${title}</h2>`));
  if (section === undefined) {
    throw new Error(`The report has no section with title "${title}".`);
  }
  return getVisibleText(section);
}
