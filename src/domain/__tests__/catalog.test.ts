import { getRetailPrice, getThumbnailUrl } from '../catalog';

const RATES = { EUR: 1, USD: 1.25, CAD: 1.5, CHF: 0.5 };

describe('getRetailPrice', () => {
  it('prefers the listed price in the requested currency', () => {
    expect(getRetailPrice({ USD: 5_000, EUR: 5_500 }, 'EUR', RATES)).toEqual({
      cents: 5_500,
      currency: 'EUR',
      isApproximate: false,
    });
  });

  it('converts the dollar price before any other', () => {
    expect(getRetailPrice({ EUR: 5_500, USD: 5_000 }, 'CHF', RATES)).toEqual({
      cents: 2_000,
      currency: 'CHF',
      isApproximate: true,
    });
  });

  it('skips a listed price that has no exchange rate', () => {
    expect(getRetailPrice({ GBP: 100, CAD: 3_000 }, 'EUR', RATES)?.cents).toBe(2_000);
  });

  it('returns null without a listed price', () => {
    expect(getRetailPrice({}, 'EUR', RATES)).toBeNull();
  });

  it('returns null when the requested currency has no rate', () => {
    expect(getRetailPrice({ USD: 5_000 }, 'ARS', RATES)).toBeNull();
  });
});

describe('getThumbnailUrl', () => {
  it('derives the thumbnail of a media URL', () => {
    expect(getThumbnailUrl('https://images.example/media/sets/1-1.jpg')).toBe(
      'https://images.example/media/thumbs/sets/1-1.jpg/320x320p.jpg',
    );
  });

  it('keeps a URL of another form', () => {
    expect(getThumbnailUrl('https://images.example/1-1.jpg')).toBe('https://images.example/1-1.jpg');
  });
});
