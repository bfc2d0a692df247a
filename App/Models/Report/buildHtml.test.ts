import { buildHtml } from './buildHtml';

describe('buildHtml', () => {
  it('escapes text in elements and attributes', () => {
    const text = `<b title="'">&`;
    const escapedText = '&lt;b title=&quot;&#39;&quot;&gt;&amp;';

    expect(buildHtml`<i id="${text}">${text}</i>`.source).toBe(
      `<i id="${escapedText}">${escapedText}</i>`,
    );
  });

  it('inserts nested markup unchanged and escapes the text beside it', () => {
    expect(buildHtml`${[buildHtml`<br />`, ['<']]}`.source).toBe('<br />&lt;');
  });

  it('renders nothing for false and null, but keeps zero', () => {
    expect(buildHtml`${[false, null, 0]}`.source).toBe('0');
  });
});
