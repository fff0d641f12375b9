import { formatDigestAuthorization } from './digest-auth';

test('computes the response of the test vector in RFC 2617', () => {
  const authorization = formatDigestAuthorization({
    username: 'Mufasa',
    password: 'Circle Of Life',
    challenge: 'Digest realm="testrealm@host.com", qop="auth", nonce="dcd98b7102dd2f0e8b11d0f600bfb0c093"',
    uri: '/dir/index.html',
    clientNonce: '0a4f113b',
  });

  expect(authorization).toContain('response="6629fae49393a05397450978507c4ef1"');
});
