import fc from 'fast-check';
import { html } from '../html';

test('an interpolated string cannot open an element or close an attribute', () => {
  const text = `<b a="1" b='2'>&`;

  expect(html`${text}`.markup).toBe('&#60;b a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;');
});

test('nested templates stay markup, and their text is escaped once', () => {
  const parts = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(html`<b>${parts}</b>`.markup).toBe('<b><i>a&#38;b</i><i>c</i></b>');
});

test('absent values render nothing, and zero renders', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});

test('any text decodes to itself', () => {
  const property = fc.property(fc.string(), (text) => {
    const { markup } = html`${text}`;
    expect(markup).not.toMatch(/[<>"']/);
    expect(markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
