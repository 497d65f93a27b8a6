import {html} from './html';

test('escapes text', () => {
  expect(String(html`<p>${`<b> & "O'Brien"`}</p>`)).toBe(
    '<p>&lt;b&gt; &amp; &quot;O&#39;Brien&quot;</p>',
  );
});

test('does not escape nested markup again', () => {
  const items = ['A&B', 'C'].map(text => html`<b>${text}</b>`);

  expect(String(html`<p>${items}</p>`)).toBe('<p><b>A&amp;B</b><b>C</b></p>');
});
