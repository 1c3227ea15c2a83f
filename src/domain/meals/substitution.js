import { AVOIDED_FOOD_OPTIONS } from 'content/meals/avoidedFoods';
import { INGREDIENTS } from 'content/meals/ingredients';
import { capitalizeText } from 'utils/format';

/** Returns `ingredientId` or its first allowed substitute; undefined if there is none. */
function findAllowedId(ingredientId, excludedContents) {
  const { contains, substituteId } = INGREDIENTS[ingredientId];
  if (!excludedContents.includes(contains)) return ingredientId;
  return substituteId && findAllowedId(substituteId, excludedContents);
}

function resolveLine(line, excludedContents) {
  const alternativeIds = Object.keys(line);
  const alternativeId = alternativeIds.find((id) => findAllowedId(id, excludedContents));
  return {
    id: findAllowedId(alternativeId, excludedContents),
    originalId: alternativeIds[0],
    gramsRange: line[alternativeId],
  };
}

function resolveText(text, lines) {
  const template = typeof text === 'string' ? text : lines.map(({ id }) => text[id]).find(Boolean);
  return template?.replace(/\{(\w+)\}/g, (_, originalId) => {
    const { id } = lines.find((line) => line.originalId === originalId);
    return INGREDIENTS[id].shortName;
  });
}

/** Returns the name, method and ingredient lines of `recipe` for someone with `avoidedFoods`. */
export function applySubstitutions(recipe, avoidedFoods) {
  const excludedContents = AVOIDED_FOOD_OPTIONS.filter(({ id }) =>
    avoidedFoods.includes(id),
  ).flatMap((option) => option.excludes);
  const lines = recipe.lines.map((line) => resolveLine(line, excludedContents));
  return {
    name: capitalizeText(resolveText(recipe.name, lines)),
    method: recipe.method.map((step) => resolveText(step, lines)).filter(Boolean),
    lines,
  };
}
