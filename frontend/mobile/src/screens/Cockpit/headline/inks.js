/** The range card's colours. It is solid while fresh, pale once older, and greyed when in doubt. */
export function inksFor(freshness, colors) {
  const pale = {
    fill: colors.surfaceVariant,
    edge: colors.primaryContainer,
    text: colors.onSurface,
    soft: colors.onSurfaceVariant,
  };
  return {
    fresh: {
      fill: colors.hero,
      edge: colors.hero,
      text: colors.onHero,
      soft: colors.onHeroVariant,
      figure: colors.onHero,
      accent: colors.accent,
    },
    older: { ...pale, figure: colors.onSurface, accent: colors.primary },
    doubtful: {
      ...pale,
      edge: colors.outlineVariant,
      figure: colors.onSurfaceVariant,
      accent: colors.outline,
    },
  }[freshness];
}
