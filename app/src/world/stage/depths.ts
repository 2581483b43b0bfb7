/** What lies over what. Between `ground` and `beams` a figure's depth is the row that it stands on. */
export const DEPTHS = {
  wash: -200,
  aura: -197,
  stars: -194,
  sight: -178,
  luminary: -170,
  clouds: -150,
  overcast: -130,
  lightning: -120,
  land: -100,
  signposts: -2,
  shadows: 1,
  beams: 150,
  falls: 300,
} as const;
