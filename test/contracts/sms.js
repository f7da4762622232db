import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

/**
 * What the server counts on in an SMS provider. `phones` are two test numbers, and
 * `lastText(phone)` gives the newest text that one of them received.
 */
export function smsContract(name, { provider, phones: [one, other], lastText }) {
  const textOf = (code) => `${code} is your Katori code. It works for 5 minutes. Don't share it.`;

  describe(`${name} keeps the SMS provider's contract`, () => {
    test('a text reaches its own number, word for word', async () => {
      await provider.send(one, textOf('012345'));
      await provider.send(other, textOf('987654'));
      assert.equal(await lastText(one), textOf('012345'));
      assert.equal(await lastText(other), textOf('987654'));
    });

    test('a second text to a number is sent too', async () => {
      await provider.send(one, textOf('111111'));
      await provider.send(one, textOf('222222'));
      assert.equal(await lastText(one), textOf('222222'));
    });
  });
}
