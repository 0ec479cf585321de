import { generateLinkCode } from '../../../server/src/sync/linkCodeFormat';
import { formatLinkUrl, parseLinkCode, parseLinkUrl } from './linkCode';

it.each([
  '7K2M-Q90D-4TR1',
  '7k2mq90d4tr1',
  ' 7k2m q90d 4tr1\n',
  '7K2M–Q9OD–4TRl',
  '7K2M.Q9oD.4TRI',
  'trunkline://link?code=7K2M-Q90D-4TR1',
])('parses %j as the same code', (text) => expect(parseLinkCode(text)).toBe('7K2M-Q90D-4TR1'));

it.each(['', '7K2M-Q90D', '7K2M-Q90D-4TR12'])('rejects the code %j', (text) =>
  expect(parseLinkCode(text)).toBeNull(),
);

it("reads the server's code back from its link URL", () => {
  const code = generateLinkCode();
  expect(parseLinkCode(formatLinkUrl(code))).toBe(code);
});

it.each(['https://example.com/link?code=7K2M-Q90D-4TR1', 'trunkline://other?code=7K2M-Q90D-4TR1'])(
  'ignores the URL %s',
  (url) => expect(parseLinkUrl(url)).toBeNull(),
);
