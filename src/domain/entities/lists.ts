interface Entity {
  readonly id: string;
}

interface PositionedEntity {
  readonly position: number;
}

/** Returns `target` itself when `changes` holds no different value. */
export function applyChanges<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Target {
  for (const key in changes) {
    if (changes[key] !== target[key]) return { ...target, ...changes };
  }
  return target;
}

/**
 * Applies `changes` and `metadata` to the entity with `id`. Returns `entities` itself when `id` is
 * unknown or `changes` holds no different value.
 */
export function updateById<Item extends Entity>(
  entities: readonly Item[],
  id: string,
  changes: Partial<Item>,
  metadata: Partial<Item> = {},
): readonly Item[] {
  const target = entities.find((entity) => entity.id === id);
  if (!target || applyChanges(target, changes) === target) return entities;
  return entities.map((entity) =>
    entity === target ? { ...entity, ...changes, ...metadata } : entity,
  );
}

export function hasId(entities: readonly Entity[], id: string): boolean {
  return entities.some((entity) => entity.id === id);
}

/** Keeps the first entity of each id. */
export function removeDuplicateIds<Item extends Entity>(entities: readonly Item[]): Item[] {
  const seenIds = new Set<string>();
  return entities.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

export function sortByPosition<Item extends PositionedEntity>(entities: readonly Item[]): Item[] {
  return [...entities].sort((first, second) => first.position - second.position);
}

/** Sets each `position` to the array index. Unchanged entities keep their identity. */
export function renumberPositions<Item extends PositionedEntity>(
  entities: readonly Item[],
): Item[] {
  return entities.map((entity, position) =>
    entity.position === position ? entity : { ...entity, position },
  );
}
