/** The demo's localities by city, each with the usual rent of a semi-furnished 2 BHK there. */
export const LOCALITIES = {
  Pune: {
    Kharadi: 30_000,
    'Viman Nagar': 34_000,
    'Kalyani Nagar': 40_000,
    Hadapsar: 24_000,
    Baner: 32_000,
    Wakad: 26_000,
    Kothrud: 28_000,
  },
  Mumbai: {
    'Andheri West': 72_000,
    Powai: 68_000,
    'Bandra West': 115_000,
    Chembur: 55_000,
    'Malad West': 48_000,
  },
  Bengaluru: {
    Koramangala: 45_000,
    'HSR Layout': 40_000,
    Indiranagar: 50_000,
    Whitefield: 34_000,
    'BTM Layout': 28_000,
  },
};
