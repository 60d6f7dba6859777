import type { DraftContent, DraftStopContent } from '../api/drafts';

type DraftDifferences = {
  hasDifferentDetails: boolean;
  hasDifferentOrder: boolean;
  /** The stops that differ, or that only one version has. */
  stops: DraftStopContent[];
};

/** Compares the fields of `first`, ignoring the outer spaces that the server trims from text. */
function hasSameFields<Fields extends object>(first: Fields, second: Fields): boolean {
  const serialise = (field: unknown): string =>
    JSON.stringify(field, (_key, value: unknown) =>
      typeof value === 'string' ? value.trim() : value,
    );
  const keys = Object.keys(first) as (keyof Fields)[];
  return keys.every((key) => serialise(first[key]) === serialise(second[key]));
}

export function findDraftDifferences(
  { stops: firstStops, ...firstDetails }: DraftContent,
  { stops: secondStops, ...secondDetails }: DraftContent,
): DraftDifferences {
  const firstIds = new Set(firstStops.map(({ id }) => id));
  const secondStopsById = new Map(secondStops.map((stop) => [stop.id, stop]));
  const changedStops = firstStops.filter((stop) => {
    const counterpart = secondStopsById.get(stop.id);
    return !counterpart || !hasSameFields(stop, counterpart);
  });
  const firstOrder = [...firstIds].filter((id) => secondStopsById.has(id));
  const secondOrder = [...secondStopsById.keys()].filter((id) => firstIds.has(id));
  return {
    hasDifferentDetails: !hasSameFields(firstDetails, secondDetails),
    hasDifferentOrder: firstOrder.join() !== secondOrder.join(),
    stops: [...changedStops, ...secondStops.filter(({ id }) => !firstIds.has(id))],
  };
}
