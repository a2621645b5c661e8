import { buildHtml } from './html';

test('escapes interpolated text', () => {
  expect(buildHtml`<p>${`<b>"A" & 'B'</b>`}</p>`.markup).toBe(
    '<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;</p>',
  );
});

test('inserts nested markup without escaping it again', () => {
  const items = ['A & B', 'मीरा'].map((name) => buildHtml`<li>${name}</li>`);

  expect(buildHtml`<ul>${items}</ul>`.markup).toBe('<ul><li>A &amp; B</li><li>मीरा</li></ul>');
});

test('prints zero and omits null', () => {
  expect(buildHtml`${0}${null}`.markup).toBe('0');
});
