/** The items of a virtualized list that draw a `SectionHeading` and a card of `CardListItem` rows. */
export type CardSectionItem<Section extends string, Row> =
  { type: 'heading'; key: Section } | (Row & { type: 'row'; isFirst: boolean; isLast: boolean });

/** A section without `rows` has no heading either. */
export function buildCardSection<Section extends string, Row extends { key: string }>(
  section: Section,
  rows: Row[],
): CardSectionItem<Section, Row>[] {
  if (rows.length === 0) return [];
  const rowItems = rows.map((row, index) => ({
    ...row,
    type: 'row' as const,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [{ type: 'heading', key: section }, ...rowItems];
}
