import type { Exercise, ExerciseDatabase, Level, MuscleGroup } from './exercise';

export interface ExerciseFilters {
  query: string;
  database: ExerciseDatabase;
  muscleGroup: MuscleGroup | null;
  /** Empty means every level. */
  levels: Level[];
  /** Empty means every category. */
  categories: Exercise['category'][];
}

/** A phrase's search terms: for "Knee Push-Ups", `kneepushup`, `pushup` and `up`. */
type Terms = string[];

interface SearchEntry {
  exercise: Exercise;
  name: Terms;
  aliases: Terms[];
  keywords: Terms;
}

/** Exercises in name order with their normalized terms. Build it once and reuse it. */
export type SearchIndex = readonly SearchEntry[];

const MATCH_RANKS = { wholePhrase: 0, name: 1, alias: 2, keyword: 3 } as const;

const KEYWORD_SYNONYMS: Partial<Record<string, string[]>> = {
  abs: ['core'],
  dumbbell: ['db'],
  shoulders: ['delts'],
};

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  return exercises
    .map((exercise) => ({
      exercise,
      name: listTerms(exercise.name),
      aliases: exercise.aliases.map(listTerms),
      keywords: listKeywords(exercise).flatMap(listTerms),
    }))
    .sort((a, b) => (a.exercise.name.toLowerCase() < b.exercise.name.toLowerCase() ? -1 : 1));
}

/** Orders by match rank, then exercises whose primary group is the filtered one, then by name. */
export function searchExercises(index: SearchIndex, filters: ExerciseFilters): Exercise[] {
  const queryWords = splitWords(filters.query);
  return index
    .flatMap((entry, nameOrder) => {
      const { exercise } = entry;
      const rank = matchesFilters(exercise, filters) ? rankMatch(entry, queryWords) : null;
      const groupOrder = exercise.muscleGroups[0] === filters.muscleGroup ? 0 : 1;
      return rank === null ? [] : [{ exercise, rank, groupOrder, nameOrder }];
    })
    .sort((a, b) => a.rank - b.rank || a.groupOrder - b.groupOrder || a.nameOrder - b.nameOrder)
    .map(({ exercise }) => exercise);
}

function matchesFilters(exercise: Exercise, filters: ExerciseFilters): boolean {
  const { database, muscleGroup, levels, categories } = filters;
  return (
    exercise.database === database &&
    (muscleGroup === null || exercise.muscleGroups.includes(muscleGroup)) &&
    (levels.length === 0 || levels.includes(exercise.level)) &&
    (categories.length === 0 || categories.includes(exercise.category))
  );
}

/** Returns one of `MATCH_RANKS`, or null when the entry does not match. */
function rankMatch({ name, aliases, keywords }: SearchEntry, queryWords: string[]): number | null {
  if (queryWords.length === 0) return MATCH_RANKS.name;

  const phrases = [name, ...aliases];
  // "Dumbbell hammer curl" is the whole phrase "Hammer Curl" plus a keyword.
  const wholeQueries = [queryWords, queryWords.filter((word) => !keywords.includes(word))].map(
    (words) => words.join(''),
  );
  if (phrases.some((terms) => wholeQueries.includes(terms[0]))) return MATCH_RANKS.wholePhrase;
  if (matchesWords(name, queryWords)) return MATCH_RANKS.name;
  if (aliases.some((terms) => matchesWords(terms, queryWords))) return MATCH_RANKS.alias;
  if (phrases.some((terms) => matchesWords([...terms, ...keywords], queryWords))) {
    return MATCH_RANKS.keyword;
  }
  return null;
}

/** True when each word, alone or joined to the next ("dead lift"), begins one of the terms. */
function matchesWords(terms: Terms, words: string[]): boolean {
  if (words.length === 0) return true;
  const hasPrefix = (prefix: string): boolean => terms.some((term) => term.startsWith(prefix));
  if (!hasPrefix(words[0])) return false;
  return (
    matchesWords(terms, words.slice(1)) ||
    (words.length > 1 && matchesWords(terms, [words[0] + words[1], ...words.slice(2)]))
  );
}

function listKeywords(exercise: Exercise): string[] {
  const { muscleGroups, database, category, level, requiredEquipment } = exercise;
  return [...muscleGroups, database, category, level, ...requiredEquipment].flatMap((keyword) => [
    keyword,
    ...(KEYWORD_SYNONYMS[keyword] ?? []),
  ]);
}

function listTerms(phrase: string): Terms {
  const words = splitWords(phrase);
  return words.map((_, index) => words.slice(index).join(''));
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s\-‐–—_/.,()]+/)
    .filter((word) => word !== '')
    .map(convertToSingular);
}

function convertToSingular(word: string): string {
  if (word.length <= 2) return word;
  return word
    .replace(/ies$/, 'y')
    .replace(/lves$/, 'lf')
    .replace(/(ch|sh|ss|x|ly)es?$/, '$1')
    .replace(/([^s])s$/, '$1');
}
