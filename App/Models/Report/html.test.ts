import { html } from './html';

describe('html', () => {
  it('escapes text in elements and attributes', () => {
    const text = `<b title="'">&`;
    const escapedText = '&lt;b title=&quot;&#39;&quot;&gt;&amp;';

    expect(html`<i id="${text}">${text}</i>`.source).toBe(
      `<i id="${escapedText}">${escapedText}</i>`,
    );
  });

  it('inserts nested markup unchanged and escapes the text beside it', () => {
    expect(html`${[html`<br />`, ['<']]}`.source).toBe('<br />&lt;');
  });

  it('renders nothing for false and null, but keeps zero', () => {
    expect(html`${[false, null, 0]}`.source).toBe('0');
  });
});
