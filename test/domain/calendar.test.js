import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateOf, daysBetween, instantOf, isDate, timeOf, weekOf } from '#domain/calendar';

for (const zone of ['UTC', 'Europe/London', 'America/Santiago', 'Pacific/Kiritimati']) {
  test(`dates are India's on a machine in ${zone}`, () => {
    process.env.TZ = zone;
    const instant = Date.parse('2027-01-07T18:59:00Z');
    assert.deepEqual([dateOf(instant), timeOf(instant)], ['2027-01-08', '00:29']);
    assert.equal(instantOf('2027-01-08', '00:29'), instant);
    assert.equal(addDays('2027-03-27', 200), '2027-10-13');
    assert.equal(daysBetween('2027-03-27', '2027-10-13'), 200);
  });
}

test('on a Sunday, this week starts tomorrow', () => {
  assert.equal(weekOf('2027-01-09')[0], '2027-01-04');
  assert.deepEqual(
    [weekOf('2027-01-10')[0], weekOf('2027-01-10').at(-1)],
    ['2027-01-11', '2027-01-16'],
  );
});

test('only real dates are dates', () => {
  const texts = ['2028-02-29', '2027-02-30', '2027-13-01', '8/1/2027', '2027-01-08T00:00'];
  assert.deepEqual(texts.filter(isDate), ['2028-02-29']);
});
