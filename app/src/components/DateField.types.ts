import type { FieldProps } from './Field';

/** Every date here is a calendar date, `YYYY-MM-DD`. */
export type DateFieldProps = FieldProps & {
  value: string | null | undefined;
  onChange: (date: string | null) => void;
  min?: string;
  max?: string;
};
