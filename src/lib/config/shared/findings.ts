import type { ParseKeys } from 'i18next';
import { t } from '../../i18n/i18n';
import type { AreaProblem } from '../ConfigArea';
import type { Impact } from '../impact';

/** A translation key that has a sibling whose name adds `Suffix`. */
type TitleKey<Suffix extends string, Key = ParseKeys> = Key extends `${infer Title}${Suffix}` ? Title : never;
type Values = Record<string, string | number>;

/** i18next cannot type the values of a key that is chosen at run time, unless it has a default value. */
function translateKey(key: string, values: Values): string {
  return t(key, { ...values, defaultValue: key });
}

export function createImpact(
  severity: Impact['severity'],
  titleKey: TitleKey<'Detail'>,
  values: Values = {},
): Impact {
  return {
    severity,
    title: translateKey(titleKey, values),
    detail: translateKey(`${titleKey}Detail`, values),
  };
}

export function createProblem(
  severity: AreaProblem['severity'],
  titleKey: TitleKey<'Evidence'>,
  values: Values = {},
): AreaProblem {
  return {
    severity,
    title: translateKey(titleKey, values),
    evidence: translateKey(`${titleKey}Evidence`, values),
  };
}
