import { html } from './html';

test('text is escaped in content and in attributes', () => {
  const text = `<b>"a" & 'b'`;
  const escapedText = '&#60;b&#62;&#34;a&#34; &#38; &#39;b&#39;';
  expect(html`<i title="${text}">${text}</i>`.markup).toBe(
    `<i title="${escapedText}">${escapedText}</i>`,
  );
});

test('nested templates are escaped once', () => {
  expect(html`<i>${[html`<b>${'&'}</b>`, '<']}</i>`.markup).toBe('<i><b>&#38;</b>&#60;</i>');
});

test('absent values print nothing, and 0 prints', () => {
  expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
});
