import {convertToPlainText} from './markdown';

test.each([
  ['escaped punctuation', 'Go \\(now\\)\\. A well\\-lit path\\!', 'Go (now). A well-lit path!'],
  ['an escaped backslash', 'a\\\\b', 'a\\b'],
  ['headings', '# One\n\n### Three', 'One\n\nThree'],
  ['emphasis', '**Bold**, *italic*, _also_ and ==marked==', 'Bold, italic, also and marked'],
  ['nested emphasis', '**all *of* it** and ***both***', 'all of it and both'],
  ['escaped asterisks', '\\*sigh\\*', '*sigh*'],
  ['a link', '[Psalm 23](https://example.com/a_b_)', 'Psalm 23 (https://example.com/a_b_)'],
  ['a bare link', '[https://example\\.com](https://example.com)', 'https://example.com'],
  ['markers', 'A\n\n![](dayone-moment://1F)\n\n![](dayone-moment:/audio/2E)\n\nB', 'A\n\nB'],
  ['CRLF and U+2028', 'One\r\nTwo\u2028Three', 'One\nTwo\nThree'],
])('converts %s', (_name, markdown, expected) => {
  expect(convertToPlainText(markdown)).toBe(expected);
});

test.each([
  '- One\n* Two\n* Three\n1. Four',
  '> A quotation',
  '#1 on my list',
  '2*3*4 and 5 * 6 * 7',
  'file_name_here',
  'C:\\dreams',
  '~~crossed out~~',
  '[aside](really)',
])('leaves %j as it is', (text) => {
  expect(convertToPlainText(text)).toBe(text);
});
