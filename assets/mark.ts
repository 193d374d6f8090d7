/** The Leadline mark on a square of 48, as the app and its icons draw it. */
export const MARK = {
  circle: {cx: 24, cy: 24, r: 22.5},
  rimWidth: 2.6,
  water: 'M2 19q5.5-5.5 11-1t11 0 11 0 11 1A22.5 22.5 0 1 1 2 19Z',
  line: 'M24 2v17.6',
  lineWidth: 2.4,
  lead: 'M22.8 19.6h2.4v5.9h1.4l3.2 6L24 42.5l-5.8-11 3.2-6h1.4Z',
} as const;
