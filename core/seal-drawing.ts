const LOBES = 10;

function point(radius: number, lobe: number): string {
  const angle = (lobe / LOBES) * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

const edge = Array.from(
  { length: LOBES },
  (_, lobe) =>
    `C${point(49.3, lobe + 0.2)} ${point(44.3, lobe + 0.33)} ${point(44, lobe + 0.5)}` +
    `C${point(44.3, lobe + 0.67)} ${point(49.3, lobe + 0.8)} ${point(49, lobe + 1)}`,
);

/** Lacre's mark, a wax seal with a check. The sign-in screen and every icon are drawn from it. */
export const SEAL = {
  size: 100,
  wax: `M${point(49, 0)}${edge.join('')}Z`,
  impressions: [
    { d: 'M0 -32a32 32 0 1 0 0 64a32 32 0 1 0 0 -64', width: 2, opacity: 0.55 },
    { d: 'M-15 1L-4.5 11.5L16 -11', width: 7, opacity: 1 },
  ],
};
