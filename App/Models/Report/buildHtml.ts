import escape from 'lodash/escape';

/** HTML that `buildHtml` built, and therefore inserts without escaping. */
export interface Markup {
  readonly source: string;
}

/** A string is text. `false` and `null` render nothing. */
export type Content = Markup | string | number | false | null | readonly Content[];

function renderContent(content: Content): string {
  if (content === false || content === null) {
    return '';
  }
  if (typeof content !== 'object') {
    return escape(String(content));
  }
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string, so users' text never becomes markup. */
export function buildHtml(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.reduce(
      (source, literal, index) => source + renderContent(contents[index - 1]) + literal,
    ),
  };
}
