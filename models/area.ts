export const AREA_UNITS = ['hectare', 'acre'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const MAX_AREA_HA = 100_000;

/** Areas are stored in hectares and converted for input and display only. */
export const HECTARES_PER_UNIT: Record<AreaUnit, number> = {
  hectare: 1,
  acre: 0.40468564224,
};
