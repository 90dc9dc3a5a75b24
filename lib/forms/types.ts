import type { FieldPath, FieldValues } from 'react-hook-form';

export interface FormDefinition<Values extends FieldValues> {
  title: string;
  /** Without Review, which every form ends in. */
  steps: { label: string; fields: FieldPath<Values>[] }[];
  /** The form's field for each `errorCode`, and for each request field that has another name in the form. */
  errorFields: Record<string, FieldPath<Values>>;
}
