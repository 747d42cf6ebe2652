export interface SampleHeading {
  level: 1 | 2 | 3;
  title: string;
  /** The number of body paragraphs between this heading and the next. */
  paragraphCount: number;
}

export const SAMPLE_TITLE = 'Oceanography';
export const SAMPLE_SUBTITLE = 'A short sample book for trying Capitula';

export const SAMPLE_HEADINGS: readonly SampleHeading[] = [
  { level: 1, title: 'Preface', paragraphCount: 5 },
  { level: 1, title: '1 The Ocean Basins', paragraphCount: 6 },
  { level: 2, title: '1.1 Plate boundaries', paragraphCount: 13 },
  { level: 2, title: '1.2 Sea-floor sediments', paragraphCount: 16 },
  { level: 1, title: '2 Circulation', paragraphCount: 6 },
  { level: 2, title: '2.1 Wind stress', paragraphCount: 12 },
  { level: 2, title: '2.2 Surface currents', paragraphCount: 7 },
  { level: 3, title: 'Western boundary currents', paragraphCount: 9 },
  { level: 3, title: 'Upwelling', paragraphCount: 8 },
  { level: 2, title: '2.3 Deep water', paragraphCount: 14 },
  { level: 1, title: '3 Waves and Tides', paragraphCount: 6 },
  { level: 2, title: '3.1 Wind waves and swell', paragraphCount: 15 },
  { level: 2, title: '3.2 Tides', paragraphCount: 7 },
  { level: 3, title: 'Spring and neap tides', paragraphCount: 8 },
  { level: 3, title: 'Tidal currents', paragraphCount: 9 },
  { level: 1, title: '4 Life in the Sea', paragraphCount: 6 },
  { level: 2, title: '4.1 Plankton', paragraphCount: 13 },
  { level: 2, title: '4.2 Coral reefs', paragraphCount: 12 },
  { level: 2, title: '4.3 The deep sea', paragraphCount: 15 },
  { level: 1, title: '5 Ocean and Climate', paragraphCount: 6 },
  { level: 2, title: '5.1 Heat and carbon', paragraphCount: 14 },
  { level: 2, title: '5.2 Sea level', paragraphCount: 13 },
  { level: 1, title: 'Afterword', paragraphCount: 4 },
];

/** Paragraphs cycle through these sentences. */
export const SAMPLE_SENTENCES: readonly string[] = [
  'The ocean covers most of the planet, yet much of its floor has never been seen.',
  'Water stores heat well, so the sea warms and cools more slowly than the land beside it.',
  'A steady wind drags the surface along, and the turning Earth bends that flow to one side.',
  'Cold, salty water is dense, and it sinks until it meets water that is denser still.',
  'Sunlight fades quickly with depth, which keeps most growth close to the surface.',
  'Where deep water rises near a coast, it brings up the nutrients that feed a fishery.',
  'A wave carries energy across a whole basin while the water itself hardly travels.',
  'Sediment settles so slowly that a short core can record many thousands of years.',
  'Ships, floats and satellites each observe a different part of the same system.',
  'The shape of a bay can turn a modest tide into a very large one.',
  'One measurement says little, but a long series shows what is changing.',
  'Rivers, rain and melting ice freshen the surface, while evaporation does the opposite.',
  'Small eddies do much of the mixing that the great currents only begin.',
];
