import { sorobanOf, valueOf } from './soroban';

test.each([
  ['0', 3, 0, '000'],
  ['3.78', 5, 3, '03780'],
  ['0.009', 4, 3, '0009'],
  ['90071992547409931', 17, 0, '90071992547409931'],
])(
  '%s on %d rods, %d of them right of the unit rod, stands as %s',
  (value, rodCount, unitRod, rods) => {
    const soroban = sorobanOf(value, { rodCount, unitRod });
    expect([...soroban.digits].reverse().join('')).toBe(rods);
    expect(valueOf(soroban)).toBe(value);
  },
);
