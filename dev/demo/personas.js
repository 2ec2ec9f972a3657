/** Indexes into the result of `loadSpeechClips`. */
export const Clip = Object.freeze({ TRAFFIC: 0, PARKING: 1, FUEL: 2, COPY_THAT: 3, VIEW: 4 });

// prettier-ignore
const MILLER_AVENUE = [[37.8815, -122.5258], [37.8912, -122.5302], [37.8975, -122.5352], [37.9025, -122.5425]];
// prettier-ignore
const BLITHEDALE_AVENUE = [[37.9031, -122.5156], [37.9038, -122.5262], [37.9032, -122.5345], [37.9052, -122.5402]];

/**
 * The simulated members. `waypoints` are `[lat, lon]` pairs along the roads to the demo trip's
 * destination, and `cues` are chat messages and speech clips at `atS` seconds from the start.
 */
// prettier-ignore
export const PERSONAS = [
  {
    name: "Ria",
    speedMps: 19,
    waypoints: [
      [37.8335, -122.4835], [37.8415, -122.4852], [37.8488, -122.4893], [37.8556, -122.4948],
      [37.8631, -122.5021], [37.8701, -122.5092], [37.8762, -122.5181], [37.8792, -122.5245],
      ...MILLER_AVENUE,
    ],
    cues: [
      { atS: 1, text: "Just over the bridge 🌉 Slow traffic ahead, keep left" },
      { atS: 3, clipIndex: Clip.TRAFFIC },
      { atS: 75, clipIndex: Clip.VIEW },
    ],
    arrivalText: "Made it! It smells amazing here 🥐",
  },
  {
    name: "Tom",
    speedMps: 12,
    stayDurationS: 900,
    waypoints: [[37.9036, -122.5433]],
    cues: [
      { atS: 18, clipIndex: Clip.PARKING },
      { atS: 95, text: "Got us the big table outside ☀️" },
    ],
    arrivalText: "We're here. Parking is behind the bakery.",
  },
  {
    name: "Lena",
    speedMps: 26,
    waypoints: [
      [37.9746, -122.5617], [37.9628, -122.5552], [37.9505, -122.5478], [37.9415, -122.5405],
      [37.9345, -122.5352], [37.9255, -122.5275], [37.9255, -122.5148], [37.9142, -122.5131],
      ...BLITHEDALE_AVENUE,
    ],
    cues: [
      { atS: 2, text: "Leaving San Anselmo now, the road is clear" },
      { atS: 42, clipIndex: Clip.FUEL },
    ],
    arrivalText: "Parked right next to Tom",
  },
  {
    name: "Max",
    speedMps: 18,
    waypoints: [
      [37.8935, -122.4785], [37.8992, -122.4895], [37.9018, -122.5022], ...BLITHEDALE_AVENUE,
    ],
    cues: [
      { atS: 48, text: "Full tank here, I filled up in Tiburon ⛽" },
      { atS: 150, clipIndex: Clip.COPY_THAT },
    ],
    arrivalText: "Here! Who ordered already?",
  },
  {
    name: "Sam",
    speedMps: 13,
    waypoints: [
      [37.8632, -122.5748], [37.8698, -122.5662], [37.8738, -122.5572], [37.8802, -122.5528],
      [37.8772, -122.5432], [37.8788, -122.5335], ...MILLER_AVENUE,
    ],
    cues: [
      { atS: 28, text: "Still sandy from Muir Beach. Save me a croissant!" },
      { atS: 101, clipIndex: Clip.COPY_THAT },
    ],
    arrivalText: "Pulling in now",
  },
];

export const REPLY_TEXTS = [
  "Sounds good 👍",
  "Got it!",
  "Works for me",
  "See you soon 🚐",
  "Ha, yes!",
];
