import fc from 'fast-check';
import { addDays, instantInZone } from './calendar';
import { couponState } from './coupons';

describe('couponState', () => {
  it('keeps the last day’s coupon on the last evening in Honolulu, when Japan is a day ahead', () => {
    const coupon = {
      validFrom: '2027-02-01',
      validTo: '2027-02-14',
      timeZone: 'Pacific/Honolulu',
    };
    const evening = new Date('2027-02-14T21:00:00-10:00');
    expect(couponState(coupon, evening)).toBe('valid');
    expect(couponState({ ...coupon, timeZone: 'Asia/Tokyo' }, evening)).toBe(
      'expired',
    );
  });

  it('is valid from the first local midnight until the one after the last day', () => {
    const zones = fc.constantFrom(
      'Asia/Tokyo',
      'Pacific/Honolulu',
      'America/New_York',
      'Pacific/Auckland',
    );
    fc.assert(
      fc.property(zones, fc.nat(400), fc.nat(90), (timeZone, start, length) => {
        const validFrom = addDays('2027-01-01', start);
        const coupon = {
          validFrom,
          validTo: addDays(validFrom, length),
          timeZone,
        };
        const opens = instantInZone(validFrom, '00:00', timeZone).getTime();
        const ends = instantInZone(
          addDays(coupon.validTo, 1),
          '00:00',
          timeZone,
        ).getTime();
        expect(
          [opens - 1, opens, ends - 1, ends].map((at) =>
            couponState(coupon, new Date(at)),
          ),
        ).toEqual(['upcoming', 'valid', 'valid', 'expired']);
      }),
      { seed: 1 },
    );
  });
});
