import { parseJsonReply } from './parseJsonReply';

it.each([
  ['\n<html><body>502</body></html>', 'htmlReply'],
  ['{"rows": [1, 2', 'truncatedReply'],
  ['', 'truncatedReply'],
  ['Bad Gateway', 'unexpectedReply'],
])('classifies %j as %s', (text, kind) => {
  expect(() => parseJsonReply(text)).toThrow(expect.objectContaining({ kind }));
});
