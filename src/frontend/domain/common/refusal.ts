/** Why an input or an action was turned down. The code names its words in the catalogue. */
export interface Refusal<Code extends string = string> {
  refused: Code;
  field?: string;
  values?: Record<string, string | number>;
}

export const refuse = <const Code extends string>(
  refused: Code,
  field?: string,
  values?: Refusal['values'],
): Refusal<Code> => ({ refused, field, values });

export const isRefusal = (value: unknown): value is Refusal =>
  typeof value === 'object' && value !== null && 'refused' in value;
