/** The map type that shows each downloadable style. */
export const STYLE_MAP_TYPES = { street: 'standard', cycleTopo: 'cycleTopo' } as const;
