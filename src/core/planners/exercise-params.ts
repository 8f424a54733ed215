import { DANS, FREE_FLASH_LIMITS } from '../syllabus/dan';
import { FADES, type Exercise, type Style } from './exercise';
import { disciplineOf, GRADES, MODES, type Mode } from '../syllabus/grades';
import { TECHNIQUES } from '../soroban/moves';

export type LinkParams = Readonly<Record<string, string | string[] | undefined>>;

/** The option that a link's parameter spells, if any. */
export function oneOf<Option extends string | number>(
  options: readonly Option[],
  param: LinkParams[string],
): Option | undefined {
  return options.find((option) => String(option) === param);
}

export function stylesOf(mode: Mode): readonly Style[] {
  switch (disciplineOf(mode)) {
    case 'abacus':
      return [
        'plain',
        'guided',
        'own-soroban',
        ...(mode === 'mitori' ? (['read-aloud'] as const) : []),
      ];
    case 'mental':
      return ['plain', ...FADES];
    case 'flash':
      return ['plain'];
  }
}

/** Reads an exercise from a link, whose parameters are its fields. Undefined for nonsense. */
export function exerciseOfParams(params: LinkParams): Exercise | undefined {
  const { kind = 'graded' } = params;
  switch (kind) {
    case 'graded': {
      const grade = oneOf(GRADES, params.grade);
      const mode = oneOf(MODES, params.mode);
      const style = mode && oneOf(stylesOf(mode), params.style ?? 'plain');
      return grade && mode && style && { kind, grade, mode, style };
    }
    case 'drill': {
      const technique = oneOf(TECHNIQUES, params.technique);
      return technique && { kind, technique };
    }
    case 'dan': {
      const dan = oneOf(DANS, params.dan);
      return dan ? { kind, dan } : undefined;
    }
    case 'free-flash': {
      const [digits, terms, intervalMs] = (['digits', 'terms', 'intervalMs'] as const).map(
        (name) => {
          const { min, max } = FREE_FLASH_LIMITS[name];
          const value = Number(params[name]);
          return Number.isInteger(value) && value >= min && value <= max ? value : undefined;
        },
      );
      return digits && terms && intervalMs ? { kind, digits, terms, intervalMs } : undefined;
    }
    default:
      return undefined;
  }
}
