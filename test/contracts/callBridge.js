import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

/**
 * What the server counts on in a call bridge. `phones` are a `rider`'s and a `customer`'s that may
 * be rung, and `calls()` lists the vendor's log as `{ first, second }`: whom it rang, in order.
 */
export function callBridgeContract(name, { bridge, phones: { rider, customer }, calls }) {
  const isOurs = ({ first, second }) => first === rider && second === customer;
  const countOurs = async () => (await calls()).filter(isOurs).length;

  describe(`${name} keeps the call bridge's contract`, () => {
    test('each request places one call, to the rider first', async () => {
      const before = await countOurs();
      for (const placed of [1, 2]) {
        await bridge.connect(rider, customer);
        assert.equal(await countOurs(), before + placed);
      }
    });

    test('a call that cannot be placed is an error, and rings nobody', async () => {
      const before = (await calls()).length;
      await assert.rejects(bridge.connect(rider, '+910'));
      assert.equal((await calls()).length, before);
    });
  });
}
