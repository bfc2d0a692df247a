import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

/** Joins the parts of a field's hint, or returns undefined if there are none. */
export function joinHints(...parts: (string | undefined)[]): string | undefined {
  return upperFirst(compact(parts).join(' · ')) || undefined;
}
